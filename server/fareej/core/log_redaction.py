"""Keeps secrets out of logs. No code logs one, but a library's exception message can quote one."""

import logging
import re

SECRET_PATTERNS = [
    # Access, refresh and ID tokens (JWTs).
    r"eyJ[\w-]+\.[\w-]*\.?[\w-]*",
    r"Expo(?:nent)?PushToken\[[^\]]*\]?",
    # The payment provider's keys, and the client secret of a payment.
    r"\b(?:sk|rk|whsec)_\w+",
    r"\w+_secret_[A-Za-z0-9]{8,}",
    r"(?i:\bAE(?: ?\d){21})",
    # PostgreSQL quotes the row or key that violates a constraint.
    r"(?<=DETAIL:  ).*",
]
SECRET_PATTERN = re.compile("|".join(SECRET_PATTERNS))


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return SECRET_PATTERN.sub("[redacted]", super().format(record))
