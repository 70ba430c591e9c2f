from uuid import uuid4

import pytest

from tests.helpers import ApiClient


def test_feedback_is_stored_for_its_author(resident):
    ApiClient(resident).post("/feedback", {"rating": 4, "comment": " Easy to use 👍 "})

    assert list(resident.feedback.values_list("rating", "comment")) == [(4, "Easy to use 👍")]


def test_comment_is_optional(prospect):
    assert ApiClient(prospect).post("/feedback", {"rating": 5}).status_code == 201


@pytest.mark.parametrize("rating", [0, 6, 3.5, None])
def test_rating_outside_one_to_five_is_refused(resident, rating):
    response = ApiClient(resident).post("/feedback", {"rating": rating})

    assert list(response.json()["fieldErrors"]) == ["rating"]


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 201), (1001, 400)])
def test_comment_is_limited_to_1000_code_points(resident, length, expected_status):
    response = ApiClient(resident).post("/feedback", {"rating": 5, "comment": "👍" * length})

    assert response.status_code == expected_status


def test_retry_with_the_same_key_stores_one_record(resident):
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        ApiClient(resident).post("/feedback", {"rating": 5}, headers=headers)

    assert resident.feedback.count() == 1
