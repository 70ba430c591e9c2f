import subprocess
import sys

import pytest
from PIL import ExifTags, Image

from tests.media.helpers import build_image, download_image, encode_image, upload_file

# Prints how many megabytes the peak resident memory grows while standard input is processed.
MEASURE_MEMORY_SCRIPT = """
import contextlib, resource, sys
from fareej.core.errors import FileTooLargeError
from fareej.media.processing import process_file

def get_peak_megabytes():
    unit_bytes = 1 if sys.platform == "darwin" else 1024
    return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss * unit_bytes // 2**20

content = sys.stdin.buffer.read()
initial_megabytes = get_peak_megabytes()
with contextlib.suppress(FileTooLargeError):
    process_file(content)
print(get_peak_megabytes() - initial_megabytes)
"""


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


def measure_memory_megabytes(content, directory):
    # The shell forks the interpreter, which then does not inherit this process's peak memory.
    command = ["sh", "-c", '"$0" -c "$1"; true', sys.executable, MEASURE_MEMORY_SCRIPT]
    return int(subprocess.check_output(command, input=content, cwd=directory))


def test_rotated_photo_is_stored_upright(resident):
    content = build_image((400, 300), exif=build_exif({ExifTags.Base.Orientation: 6}))

    assert download_image(resident, upload_file(resident, content)).size == (300, 400)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_stored_image_has_no_exif_data(resident, image_format):
    exif = build_exif({ExifTags.Base.Model: "Phone"})
    content = build_image(image_format=image_format, exif=exif)

    assert dict(download_image(resident, upload_file(resident, content)).getexif()) == {}


def test_photo_with_unreadable_exif_data_is_accepted(resident):
    assert upload_file(resident, build_image(exif=b"Exif\0\0damaged")).status_code == 201


def test_thumbnail_fits_800_pixels(resident):
    response = upload_file(resident, build_image((2000, 1000)))

    assert download_image(resident, response, thumbnail=True).size == (800, 400)


def test_transparency_is_flattened_onto_white(resident):
    content = encode_image(Image.new("RGBA", (10, 10), (0, 0, 0, 0)), "PNG")

    image = download_image(resident, upload_file(resident, content))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_scan_keeps_its_grey_levels(resident):
    content = encode_image(Image.new("I;16", (10, 10), 0x8080), "PNG")

    image = download_image(resident, upload_file(resident, content))

    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("CMYK", "JPEG"), ("L", "JPEG"), ("1", "PNG"), ("P", "PNG"), ("LA", "PNG"), ("I;16", "PNG")],
)
def test_large_image_of_any_colour_mode_is_accepted(resident, mode, image_format):
    content = encode_image(Image.new(mode, (6400, 20)), image_format)

    assert upload_file(resident, content).status_code == 201


def test_50_megapixel_photo_is_stored_at_3000_pixels(resident):
    content = encode_image(Image.new("L", (10_000, 5_000)))

    assert download_image(resident, upload_file(resident, content)).size == (3000, 1500)


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000), (30_001, 1)])
def test_image_over_the_pixel_limits_is_refused(resident, size):
    response = upload_file(resident, encode_image(Image.new("1", size), "PNG"))

    assert response.status_code == 413
    assert response.json()["message"] == "Choose a photo of up to 50 megapixels."


@pytest.mark.parametrize(
    ("mode", "size", "image_format", "limit_megabytes"),
    [
        ("RGB", (10_000, 5_000), "JPEG", 130),
        ("RGBA", (10_000, 5_000), "PNG", 300),
        ("RGBA", (10_000, 5_001), "PNG", 20),
    ],
)
def test_largest_images_stay_under_a_memory_limit(
    settings, mode, size, image_format, limit_megabytes
):
    content = encode_image(Image.new(mode, size), image_format)

    assert measure_memory_megabytes(content, settings.BASE_DIR) < limit_megabytes
