from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone

from fareej.core.health import HEARTBEAT_INTERVAL, record_heartbeat
from fareej.core.jobs import schedule_job
from fareej.core.models import IdempotencyRecord

IDEMPOTENCY_RETENTION = timedelta(days=30)


def delete_expired_records() -> None:
    IdempotencyRecord.objects.filter(created_at__lt=timezone.now() - IDEMPOTENCY_RETENTION).delete()
    call_command("flushexpiredtokens")
    call_command("clearsessions")


schedule_job(delete_expired_records, interval=timedelta(hours=6))
schedule_job(record_heartbeat, interval=HEARTBEAT_INTERVAL)
