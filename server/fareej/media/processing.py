"""Reads an upload's type from its content and prepares it for storage."""

from contextlib import closing
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from PIL import ExifTags, Image, ImageOps

from fareej.core.errors import FileTooLargeError, InvalidInputError, UnsupportedFileError

MAX_PIXEL_COUNT = 50_000_000
MAX_SOURCE_EDGE = 30_000
MAX_IMAGE_EDGE = 3_000
STRIP_HEIGHT = 32
THUMBNAIL_EDGE = 800
PDF_MIME_TYPE = "application/pdf"
THUMBNAIL_MIME_TYPE = "image/jpeg"
DAMAGED_FILE_MESSAGE = "This file is incomplete or damaged. Save it again and retry."
# A decoded image can take 200 MB, so each process decodes one at a time.
DECODE_LOCK = Lock()


@dataclass(frozen=True)
class ProcessedFile:
    mime_type: str
    content: bytes
    thumbnail: bytes | None


def process_file(content: bytes) -> ProcessedFile:
    if not content:
        raise InvalidInputError("file", "This file is empty. Choose another one.")
    if content.startswith(b"%PDF-"):
        return _process_pdf(content)
    if content.startswith(b"\xff\xd8\xff"):
        return _process_image(content, "JPEG")
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return _process_image(content, "PNG")
    raise UnsupportedFileError("unsupported_file", "Choose a PDF, JPG or PNG file.")


def _process_pdf(content: bytes) -> ProcessedFile:
    # A complete PDF ends with this marker. Some scanners pad the file after it.
    if b"%%EOF" not in content.rstrip(b"\0")[-4096:]:
        raise InvalidInputError("file", DAMAGED_FILE_MESSAGE)
    return ProcessedFile(PDF_MIME_TYPE, content, thumbnail=None)


def _process_image(content: bytes, image_format: str) -> ProcessedFile:
    """Re-encode the image upright, with no metadata."""
    image = _decode_image(content, image_format)
    encoded_image = _encode_image(image, image_format)
    image.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE))
    return ProcessedFile(Image.MIME[image_format], encoded_image, _encode_image(image, "JPEG"))


def _decode_image(content: bytes, image_format: str) -> Image.Image:
    too_large_error = FileTooLargeError("image_too_large", "Choose a photo of up to 50 megapixels.")
    try:
        source = Image.open(BytesIO(content), formats=[image_format])
        if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_SOURCE_EDGE:
            raise too_large_error
        with DECODE_LOCK, closing(source):
            image = _downscale_image(source)
            orientation = source.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("file", DAMAGED_FILE_MESSAGE) from error
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _downscale_image(source: Image.Image) -> Image.Image:
    """Return an RGB copy of `source` that fits `MAX_IMAGE_EDGE`, without `source.info`.

    It converts one strip at a time, so that memory holds no second full-size image.
    """
    scale = min(1, MAX_IMAGE_EDGE / max(source.size))
    width, height = (max(1, round(edge * scale)) for edge in source.size)
    # Lets the JPEG decoder skip detail that the result cannot hold.
    source.draft(None, (width, height))
    image = Image.new("RGB", (width, height))
    for top in range(0, height, STRIP_HEIGHT):
        bottom = min(top + STRIP_HEIGHT, height)
        source_top, source_bottom = (row * source.height // height for row in (top, bottom))
        strip = _flatten_image(source.crop((0, source_top, source.width, source_bottom)))
        image.paste(strip.resize((width, bottom - top)), (0, top))
    return image


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return an 8-bit RGB copy of `image` on white."""
    if image.mode == "I;16":
        image = image.point(lambda level: level / 256)
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=85)
    return buffer.getvalue()
