from datetime import timedelta

from fareej.accounts.services.sessions import delete_expired_nonces
from fareej.core.jobs import schedule_job

schedule_job(delete_expired_nonces, interval=timedelta(hours=1))
