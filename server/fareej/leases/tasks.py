from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.leases.services import expiries

schedule_job(expiries.expire_unpaid_approvals, interval=timedelta(minutes=1))
schedule_job(expiries.expire_rejections, interval=timedelta(minutes=10))
