from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.payments.services import checkout, reminders

schedule_job(checkout.cancel_obsolete_payments, interval=timedelta(seconds=30))
schedule_job(reminders.send_due_reminders, interval=timedelta(minutes=15))
