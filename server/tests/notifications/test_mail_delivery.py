from datetime import timedelta

import pytest

from dev.factories.people import create_user
from fareej.notifications.services.delivery import deliver_mail
from fareej.notifications.services.outbox import queue_mail


def queue_receipt(user, subject="Your receipt"):
    queue_mail(user.id, subject=subject, body="Thank you.")


def test_mail_is_sent_once(mailoutbox, clock):
    queue_receipt(create_user(email="layla@fareej.example"))
    deliver_mail()

    clock.shift(timedelta(days=1))
    deliver_mail()

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        (["layla@fareej.example"], "Your receipt")
    ]


def test_user_without_an_address_gets_no_mail(mailoutbox):
    queue_receipt(create_user(email=""))

    deliver_mail()

    assert mailoutbox == []


def test_line_break_in_a_subject_becomes_a_space(mailoutbox, resident):
    queue_receipt(resident, subject="Receipt:\nkey card")

    deliver_mail()

    assert mailoutbox[0].subject == "Receipt: key card"


@pytest.mark.parametrize("port_fixture", ["closed_port", "unresponsive_port"])
def test_mail_goes_out_when_the_server_recovers(
    mailoutbox, resident, settings, clock, request, port_fixture
):
    queue_receipt(resident)
    working_backend = settings.EMAIL_BACKEND
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = request.getfixturevalue(port_fixture)
    settings.EMAIL_TIMEOUT = 0.1
    deliver_mail()

    settings.EMAIL_BACKEND = working_backend
    clock.shift(timedelta(seconds=31))
    deliver_mail()

    assert len(mailoutbox) == 1
