from datetime import timedelta

from fareej.core.jobs import schedule_job
from fareej.media.services import delete_unattached_files

schedule_job(delete_unattached_files, interval=timedelta(hours=1))
