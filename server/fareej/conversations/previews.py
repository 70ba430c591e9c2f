from django.utils.text import Truncator

MAX_PREVIEW_LENGTH = 140


def build_preview(text: str) -> str:
    """Return the start of `text` on one line, for a push or a list row."""
    return Truncator(" ".join(text.split())).chars(MAX_PREVIEW_LENGTH)
