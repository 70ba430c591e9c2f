from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.notifications.services import delivery

schedule_job(delivery.deliver_pushes, interval=timedelta(seconds=2))
schedule_job(delivery.deliver_mail, interval=timedelta(seconds=15))
schedule_job(delivery.read_push_receipts, interval=timedelta(minutes=15))
schedule_job(delivery.delete_old_notifications, interval=timedelta(hours=6))
