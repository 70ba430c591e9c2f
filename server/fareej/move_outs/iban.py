import re

from stdnum import iban

from fareej.core.parsing import normalize_digits

UAE_IBAN_PATTERN = re.compile(r"AE[0-9]{21}")
SEPARATOR_PATTERN = re.compile(r"[\s.-]")


def parse_iban(text: str) -> str:
    """Return a UAE IBAN in its compact form, or raise ValueError with a user message."""
    compact_text = SEPARATOR_PATTERN.sub("", normalize_digits(text)).upper()
    if not UAE_IBAN_PATTERN.fullmatch(compact_text):
        raise ValueError("Enter a UAE IBAN: AE followed by 21 digits.")
    if not iban.is_valid(compact_text):
        raise ValueError("That IBAN looks mistyped. Please check each digit.")
    return compact_text


def mask_iban(compact_iban: str) -> str:
    """Return "AE•• •••• 3456" for `compact_iban`, or "" if it has been erased."""
    return f"AE•• •••• {compact_iban[-4:]}" if compact_iban else ""
