from config.celery import app


def test_beat_schedules_every_job():
    app.loader.import_default_modules()
    app.finalize()

    assert {name.rpartition(".")[2] for name in app.conf.beat_schedule} == {
        "activate_due_renewals",
        "cancel_obsolete_payments",
        "delete_expired_nonces",
        "delete_expired_records",
        "delete_old_notifications",
        "delete_unattached_files",
        "deliver_mail",
        "deliver_pushes",
        "expire_rejections",
        "expire_unpaid_approvals",
        "push_event_reminders",
        "push_expiry_notices",
        "push_new_announcements",
        "push_renewal_reminders",
        "read_push_receipts",
        "record_heartbeat",
        "send_due_reminders",
    }
