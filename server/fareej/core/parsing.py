"""Parsers for values as people type or paste them. Each raises ValueError with a user message."""

import re
import unicodedata
from decimal import Decimal

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType

MAX_AMOUNT_FILS = 99_999_999_99
AMOUNT_PATTERN = re.compile(r"(\d+|\d{1,3}(?:,\d{3})+)(?:\.(\d{1,2}))?")
ARABIC_SEPARATORS = str.maketrans({"٫": ".", "٬": ","})
# Characters that people type interchangeably or omit, and that NFKD does not normalise.
SPELLING_VARIANTS = str.maketrans(
    {
        "'": None,
        "\N{RIGHT SINGLE QUOTATION MARK}": None,
        "-": " ",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "\N{ARABIC TATWEEL}": None,
        "\N{ARABIC LETTER TEH MARBUTA}": "\N{ARABIC LETTER HEH}",
        "\N{ARABIC LETTER ALEF MAKSURA}": "\N{ARABIC LETTER YEH}",
    }
)
MOBILE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def normalize_digits(text: str) -> str:
    """Convert every script's digits to ASCII and drop invisible direction marks."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in text
        if unicodedata.category(character) != "Cf"
    )


def fold_text(text: str) -> str:
    """Drop case, accents and spelling variants, so that "José" equals "jose" in a search."""
    characters = unicodedata.normalize("NFKD", normalize_digits(text)).casefold()
    characters = characters.translate(SPELLING_VARIANTS)
    return "".join(character for character in characters if not unicodedata.combining(character))


def parse_amount(text: str) -> int:
    """Return the fils in a decimal AED amount such as "70,000.01"."""
    compact_text = "".join(normalize_digits(text).translate(ARABIC_SEPARATORS).split())
    match = AMOUNT_PATTERN.fullmatch(compact_text.upper().removeprefix("AED").removesuffix("AED"))
    if match is None:
        raise ValueError("Enter an amount in AED, such as 1,250.50.")
    dirhams, decimals = match.groups(default="")
    fils = Decimal(dirhams.replace(",", "") + decimals.ljust(2, "0"))
    if fils > MAX_AMOUNT_FILS:
        raise ValueError("Enter an amount under AED 100,000,000.")
    return int(fils)


def parse_mobile(text: str) -> str:
    """Return a mobile number in E.164. A number with no country code is read as a UAE number."""
    invalid_message = "Enter a mobile number, such as 050 123 4567 or +44 7400 123456."
    try:
        number = phonenumbers.parse(normalize_digits(text), "AE")
    except phonenumbers.NumberParseException as error:
        raise ValueError(invalid_message) from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError(invalid_message)
    if phonenumbers.number_type(number) not in MOBILE_TYPES:
        raise ValueError("That isn't a mobile number. Enter one that can receive messages.")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
