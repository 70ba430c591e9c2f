from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.renewals.services import offers, rollover

schedule_job(rollover.activate_due_renewals, interval=timedelta(minutes=1))
schedule_job(offers.push_renewal_reminders, interval=timedelta(hours=1))
