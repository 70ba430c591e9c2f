import pytest
from hypothesis import given, strategies

from fareej.core.formatting import format_amount
from fareej.core.parsing import MAX_AMOUNT_FILS, parse_amount, parse_mobile


@pytest.mark.parametrize(
    ("text", "expected_fils"),
    [
        ("70000.01", 7_000_001),
        ("70,000.01", 7_000_001),
        (" aed 70 000.01 ", 7_000_001),
        ("٧٠٬٠٠٠٫٠١", 7_000_001),
        ("\u200f1250.5", 125_050),
        ("1250", 125_000),
        ("0.29", 29),
        ("99,999,999.99", 9_999_999_999),
    ],
)
def test_amount_is_parsed_to_fils(text, expected_fils):
    assert parse_amount(text) == expected_fils


@pytest.mark.parametrize("text", ["", "abc", "-5", "1.234", "1,25", "1e5", "1.2.3", "NaN", "²"])
def test_malformed_amount_is_refused(text):
    with pytest.raises(ValueError, match="Enter an amount in AED"):
        parse_amount(text)


@pytest.mark.parametrize("text", ["100,000,000", "9" * 5000], ids=["boundary", "5000 digits"])
def test_amount_over_the_limit_is_refused(text):
    with pytest.raises(ValueError, match="under AED 100,000,000"):
        parse_amount(text)


@given(strategies.integers(0, MAX_AMOUNT_FILS))
def test_formatted_amount_parses_to_the_same_fils(fils):
    assert parse_amount(format_amount(fils)) == fils


@pytest.mark.parametrize(
    ("text", "expected_mobile"),
    [
        ("050 123 4567", "+971501234567"),
        ("٠٥٠١٢٣٤٥٦٧", "+971501234567"),
        (" (050) 123-4567 ", "+971501234567"),
        ("00971 50 123 4567", "+971501234567"),
        ("971501234567", "+971501234567"),
        ("\u202a+971 50 123 4567\u202c", "+971501234567"),
        ("+44 7400 123456", "+447400123456"),
        ("+1 201 555 0123", "+12015550123"),
    ],
)
def test_mobile_is_parsed_to_e164(text, expected_mobile):
    assert parse_mobile(text) == expected_mobile


def test_landline_is_refused():
    with pytest.raises(ValueError, match="isn't a mobile number"):
        parse_mobile("04 234 5678")


@pytest.mark.parametrize("text", ["", "call me", "050 123", "+999 123456789"])
def test_malformed_mobile_is_refused(text):
    with pytest.raises(ValueError, match="Enter a mobile number"):
        parse_mobile(text)
