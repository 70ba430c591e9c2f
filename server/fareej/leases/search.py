"""Conditions that match leases and units to the text in a staff search field."""

import re

from django.db.models import Q, QuerySet

from fareej.accounts.models import User
from fareej.communities.models import Unit
from fareej.core.parsing import fold_text

NO_MATCH = Q(pk__in=[])
MIN_INFIX_LENGTH = 3
MIN_MOBILE_DIGIT_COUNT = 4
MOBILE_PATTERN = re.compile(r"\+?[\d\s().-]+")
# The exit code, the UAE's country code and the trunk prefix, which most numbers share.
DIALLING_PREFIX_PATTERN = re.compile(r"^(00)?(971)?0?")
# Runs of letters and runs of digits, so that "b1204" and "B 1204" both find B-1204.
UNIT_CODE_PART_PATTERN = re.compile(r"\d+|[^\W\d_]+")


def build_tenant_name_condition(text: str) -> Q:
    """Match the leases whose tenant's name has every word of `text`."""
    words = fold_text(text).split()
    return Q(*map(_build_name_word_condition, words)) if words else NO_MATCH


def build_tenant_mobile_condition(text: str) -> Q:
    """Match the leases whose tenant's mobile ends with, or contains, the digits of `text`."""
    digits = re.sub(r"\D", "", text)
    if not MOBILE_PATTERN.fullmatch(text) or len(digits) < MIN_MOBILE_DIGIT_COUNT:
        return NO_MATCH
    is_match = Q(mobile__endswith=digits)
    national_digits = DIALLING_PREFIX_PATTERN.sub("", digits)
    if len(national_digits) >= MIN_MOBILE_DIGIT_COUNT:
        is_match |= Q(mobile__contains=national_digits)
    return Q(user__in=User.objects.filter(is_match))


def search_unit_codes(units: QuerySet[Unit], text: str) -> QuerySet[Unit]:
    parts = UNIT_CODE_PART_PATTERN.findall(text)
    return units.filter(code__iregex="[^[:alnum:]]*".join(parts)) if parts else units.none()


def _build_name_word_condition(word: str) -> Q:
    """A `word` shorter than `MIN_INFIX_LENGTH` must start a word, or most names would match."""
    if len(word) >= MIN_INFIX_LENGTH:
        return Q(tenant_search_name__contains=word)
    return Q(tenant_search_name__startswith=word) | Q(tenant_search_name__contains=f" {word}")
