import pytest

from dev.factories.homes import create_lease, create_unit
from dev.factories.people import create_user
from dev.factories.tickets import create_ticket
from tests.helpers import ApiClient, get_values


def search_references(staff, text):
    return get_values(ApiClient(staff).get("/staff/tickets", {"search": text}), "reference")


@pytest.mark.parametrize(
    "text", ["77", "#77", "٧٧", "SMOKE alarm", "yusuf", "ali yus", "t-04", "t04"]
)
def test_search_matches_reference_description_resident_and_unit(lease, staff, community, text):
    create_ticket(lease, reference=76)
    unit, user = create_unit(community, code="T-04"), create_user(full_name="Yusuf Ali")
    create_ticket(create_lease(unit, user=user), reference=77, description="The smoke alarm beeps.")

    assert search_references(staff, text) == [77]


@pytest.mark.parametrize(
    ("description", "text"),
    [
        ("The kitchen tap is leaking.", "leak kitchen"),
        ("There is a leak under the sink.", "leaking"),
        ("The AC is blowing warm air.", "ac"),
        ("The A/C is blowing warm air.", "ac"),
        ("The AC is blowing warm air.", "a.c."),
        ("The washer/dryer is broken.", "dryer"),
        ("The tap is leaking.Please come soon", "leaking"),
        ("There is noise from flat C-305.", "305"),
        ("السخان لا يعمل", "سخان"),
        ("تسريب في الحمام والمطبخ", "المطبخ"),
        ("المكيف لا يعمل منذ يومين", "مكيف"),
        ("The pipe (cold water) doesn't drain!", "(cold water) doesn't drain!"),
    ],
)
def test_description_matches_any_form_and_order_of_its_words(lease, staff, description, text):
    create_ticket(lease, reference=76, description="Please replace the back door.")
    create_ticket(lease, reference=77, description=description)

    assert search_references(staff, text) == [77]


@pytest.mark.parametrize(("code", "text"), [("T2-101", "T1-101"), ("B-1204", "B-204")])
def test_unit_code_does_not_match_a_similar_one(community, staff, code, text):
    create_ticket(create_lease(create_unit(community, code=code)))

    assert search_references(staff, text) == []


def test_description_must_have_every_word(lease, staff):
    create_ticket(lease, description="The kitchen tap is leaking.")

    assert search_references(staff, "bathroom leak") == []


@pytest.mark.parametrize(("text", "reference"), [("4", 4), ("#1204", 1204)])
def test_ticket_number_does_not_match_the_digits_of_a_unit(community, staff, text, reference):
    lease = create_lease(create_unit(community, code="B-1204"))
    create_ticket(lease, reference=reference)
    create_ticket(lease, reference=5)

    assert search_references(staff, text) == [reference]


@pytest.mark.parametrize("text", ["%%", "&|", "':*", "\\", "🙂🙂"])
def test_search_for_symbols_finds_nothing(lease, staff, text):
    create_ticket(lease)

    assert search_references(staff, text) == []


def test_search_omits_a_residents_tickets_in_another_community(lease, staff, other_community):
    create_ticket(create_lease(create_unit(other_community), user=lease.user))

    assert search_references(staff, "Haddad") == []
