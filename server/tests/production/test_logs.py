import logging
from io import StringIO
from unittest.mock import patch

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import IntegrityError, transaction
from rest_framework_simplejwt.tokens import RefreshToken

from fareej.feedback.models import Feedback
from tests.helpers import ApiClient

logger = logging.getLogger(__name__)


@pytest.fixture
def log():
    """Everything that the configured console handler writes."""
    handler = next(handler for handler in logging.root.handlers if handler.name == "console")
    stream = StringIO()
    original_stream = handler.setStream(stream)
    yield stream
    handler.setStream(original_stream)


@pytest.mark.parametrize(
    "secret",
    [
        "AE070331234567890123456",
        "ae07 0331 2345 6789 0123 456",
        "ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]",
        "sk_test_unused",
        "whsec_unused",
        "pi_3MtwBw_secret_YrKJUKribcBjcG8H",
    ],
)
def test_secret_in_a_message_is_redacted(log, secret):
    logger.warning("Provider refused %s today", secret)

    assert log.getvalue().endswith("Provider refused [redacted] today\n")


def test_token_in_a_server_error_is_redacted(log, resident):
    token = str(RefreshToken.for_user(resident))
    client = ApiClient()
    client.raise_request_exception = False

    with patch("fareej.accounts.services.sessions.sign_out", side_effect=ValueError(token)):
        client.post("/auth/sign-out", {"refresh": token})

    assert log.getvalue().endswith("ValueError: [redacted]\n")


def test_row_in_a_database_error_is_redacted(log, resident):
    comment = "My passport number is N1234567"
    with pytest.raises(IntegrityError) as error, transaction.atomic():
        Feedback.objects.create(user=resident, rating=9, comment=comment)

    logger.error("Write failed", exc_info=error.value)

    assert "feedback_rating" in log.getvalue()
    assert comment not in log.getvalue()


def test_failed_upload_logs_neither_name_nor_content(log, resident):
    document = SimpleUploadedFile("passport-N1234567.pdf", b"%PDF-1.7 N1234567 %%EOF")
    client = ApiClient(resident)
    client.raise_request_exception = False

    with patch("django.core.files.storage.FileSystemStorage._save", side_effect=OSError):
        client.post("/media", {"context": "document", "file": document}, format="multipart")

    assert "Internal Server Error: /api/v1/media" in log.getvalue()
    assert "N1234567" not in log.getvalue()
