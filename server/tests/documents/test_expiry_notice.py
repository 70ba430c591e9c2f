from datetime import UTC, date, datetime, timedelta

from dev.factories.documents import create_document
from fareej.documents.services import push_expiry_notices
from tests.helpers import get_push_titles

IN_30_DAYS = date(2027, 2, 10)


def test_owner_is_notified_30_days_before_expiry(resident):
    create_document(resident, "emirates_id", expiry_date=IN_30_DAYS)

    push_expiry_notices()

    assert get_push_titles(resident) == ["Your Emirates ID expires soon"]


def test_owner_is_not_notified_31_days_before_expiry(resident):
    create_document(resident, expiry_date=date(2027, 2, 11))

    push_expiry_notices()

    assert get_push_titles(resident) == []


def test_second_run_sends_nothing_more(resident):
    create_document(resident, expiry_date=IN_30_DAYS)

    push_expiry_notices()
    push_expiry_notices()

    assert get_push_titles(resident) == ["Your passport expires soon"]


def test_notice_is_sent_after_three_days_of_downtime(resident, clock):
    create_document(resident, expiry_date=IN_30_DAYS)
    clock.shift(timedelta(days=3))

    push_expiry_notices()

    assert get_push_titles(resident) == ["Your passport expires soon"]


def test_no_notice_is_sent_before_9_am(resident, clock):
    create_document(resident, expiry_date=IN_30_DAYS)
    clock.move_to(datetime(2027, 1, 12, 4, 59, tzinfo=UTC))

    push_expiry_notices()

    assert get_push_titles(resident) == []


def test_superseded_document_sends_no_notice(resident):
    create_document(resident, expiry_date=IN_30_DAYS)
    create_document(resident, status="pending")

    push_expiry_notices()

    assert get_push_titles(resident) == []


def test_rejected_document_sends_no_notice(resident):
    create_document(resident, expiry_date=IN_30_DAYS, status="rejected")

    push_expiry_notices()

    assert get_push_titles(resident) == []
