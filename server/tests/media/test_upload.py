from urllib.parse import quote

import pytest

from fareej.media.models import MediaFile
from tests.helpers import ApiClient
from tests.media.helpers import build_image, build_pdf, download_file, upload_file


@pytest.mark.parametrize(
    ("content", "expected_mime_type"),
    [
        (build_pdf(), "application/pdf"),
        (build_image(), "image/jpeg"),
        (build_image(image_format="PNG"), "image/png"),
    ],
    ids=["PDF", "JPEG", "PNG"],
)
def test_type_is_read_from_the_content(resident, content, expected_mime_type):
    assert (
        upload_file(resident, content, file_name="scan.txt").json()["mimeType"]
        == expected_mime_type
    )


@pytest.mark.parametrize(
    "content", [b"<html></html>", build_image(image_format="GIF")], ids=["HTML", "GIF"]
)
def test_other_type_is_refused_whatever_its_name(resident, content):
    response = upload_file(resident, content, file_name="scan.pdf")

    assert response.status_code == 415
    assert response.json()["message"] == "Choose a PDF, JPG or PNG file."


def test_pdf_is_refused_as_a_ticket_photo(resident):
    assert upload_file(resident, build_pdf(), context="ticket").status_code == 415


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(10_485_760, 201), (10_485_761, 413), (12_582_912, 413)]
)
def test_limit_is_10_485_760_bytes_inclusive(resident, size_bytes, expected_status):
    assert upload_file(resident, build_pdf(size_bytes)).status_code == expected_status


def test_refusal_of_an_oversized_file_states_the_limit(resident):
    response = upload_file(resident, build_pdf(12_582_912))

    assert response.json()["message"] == "This file is over the 10 MB limit."


def test_empty_file_is_refused_as_empty(resident):
    assert upload_file(resident, b"").json()["fieldErrors"] == {
        "file": "This file is empty. Choose another one."
    }


@pytest.mark.parametrize(
    "content",
    [build_pdf(), build_image(), build_image(image_format="PNG")],
    ids=["PDF", "JPEG", "PNG"],
)
def test_truncated_file_is_refused_as_incomplete(resident, content):
    assert upload_file(resident, content[: len(content) // 2]).json()["fieldErrors"] == {
        "file": "This file is incomplete or damaged. Save it again and retry."
    }


def test_refused_file_is_not_stored(resident):
    upload_file(resident, build_pdf(), context="ticket")

    assert not MediaFile.objects.exists()


def test_arabic_name_is_kept(resident):
    response = upload_file(resident, build_pdf(), file_name="جواز السفر.pdf")

    assert response.json()["name"] == "جواز السفر.pdf"


def test_name_field_overrides_the_percent_encoded_name_of_the_file_part(resident):
    name = "جواز السفر.pdf"

    response = upload_file(resident, build_pdf(), file_name=quote(name), name=name)

    assert response.json()["name"] == "جواز السفر.pdf"


def test_control_characters_are_dropped_from_a_name(resident):
    assert upload_file(resident, build_pdf(), name="vi\nsa.pdf").json()["name"] == "visa.pdf"


def test_pdf_downloads_unchanged(resident):
    file_key = upload_file(resident, build_pdf()).json()["fileKey"]

    assert download_file(resident, file_key).getvalue() == build_pdf()


def test_request_without_a_file_is_refused(resident):
    response = ApiClient(resident).post("/media", {"context": "document"}, format="multipart")

    assert list(response.json()["fieldErrors"]) == ["file"]


def test_anonymous_upload_is_unauthorized():
    assert upload_file(None, build_pdf()).status_code == 401


def test_121st_upload_in_an_hour_is_rate_limited(resident):
    statuses = [upload_file(resident, build_pdf()).status_code for _ in range(121)]

    assert statuses == [201] * 120 + [429]
