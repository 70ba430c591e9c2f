from datetime import UTC, date, datetime, timedelta

from dev.factories.payments import create_fee_charge, pay_charge
from fareej.payments.services.reminders import send_due_reminders
from tests.helpers import get_push_titles, get_queued_pushes


def run_job_daily(clock, *, day_count):
    for _ in range(day_count):
        clock.shift(timedelta(days=1))
        send_due_reminders()
        send_due_reminders()


def test_reminders_go_out_before_on_and_after_the_due_date_once_each(charge, resident, clock):
    run_job_daily(clock, day_count=30)

    assert [(push.created_at.date(), push.title) for push in get_queued_pushes(resident)] == [
        (date(2027, 1, 18), "Payment due in 7 days"),
        (date(2027, 1, 25), "Payment due today"),
        (date(2027, 1, 28), "Payment overdue"),
    ]


def test_reminder_names_and_opens_the_charge(charge, resident, clock):
    run_job_daily(clock, day_count=7)

    (push,) = get_queued_pushes(resident)
    assert (push.body, push.route) == ("Replacement key, AED 80.00", f"/charges/{charge.id}")


def test_reminder_after_downtime_counts_the_days_left(charge, resident, clock):
    clock.shift(timedelta(days=10))

    send_due_reminders()

    assert get_push_titles(resident) == ["Payment due in 4 days"]


def test_only_the_latest_missed_reminder_is_sent(charge, resident, clock):
    clock.shift(timedelta(days=17))

    send_due_reminders()

    assert get_push_titles(resident) == ["Payment overdue"]


def test_no_reminder_is_sent_at_night(charge, resident, clock):
    clock.move_to(datetime(2027, 1, 24, 20, 30, tzinfo=UTC))

    send_due_reminders()

    assert get_push_titles(resident) == []


def test_new_charge_gets_no_immediate_reminder(lease, resident):
    create_fee_charge(lease, due_date=date(2027, 1, 14))

    send_due_reminders()

    assert get_push_titles(resident) == []


def test_paid_charge_gets_no_reminder(charge, resident, clock):
    pay_charge(charge)

    run_job_daily(clock, day_count=20)

    assert get_push_titles(resident) == []


def test_rent_that_awaits_the_deposit_gets_no_reminder(deposit, prospect, clock):
    run_job_daily(clock, day_count=7)

    assert [push.route for push in get_queued_pushes(prospect)] == [f"/charges/{deposit.id}"]
