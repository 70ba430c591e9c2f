from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.news.services import notifications

schedule_job(notifications.push_new_announcements, interval=timedelta(seconds=2))
schedule_job(notifications.push_event_reminders, interval=timedelta(minutes=1))
