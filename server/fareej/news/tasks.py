from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.news.services import pushes

schedule_job(pushes.push_new_announcements, interval=timedelta(seconds=2))
schedule_job(pushes.push_event_reminders, interval=timedelta(minutes=1))
