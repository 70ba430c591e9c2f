from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.documents.services import push_expiry_notices

schedule_job(push_expiry_notices, interval=timedelta(minutes=15))
