"""Reads an upload's type from its content and prepares it for storage."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from fareej.core.errors import FileTooLargeError, InvalidInputError, UnsupportedFileError

MAX_PIXEL_COUNT = 50_000_000
MAX_IMAGE_EDGE = 3_000
THUMBNAIL_EDGE = 800
PDF_MIME_TYPE = "application/pdf"
THUMBNAIL_MIME_TYPE = "image/jpeg"
DAMAGED_FILE_MESSAGE = "This file is incomplete or damaged. Save it again and retry."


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
        image = Image.open(BytesIO(content), formats=[image_format])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_large_error
        image.thumbnail((MAX_IMAGE_EDGE, MAX_IMAGE_EDGE), reducing_gap=1.0)
        ImageOps.exif_transpose(image, in_place=True)
        return _flatten_image(image)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("file", DAMAGED_FILE_MESSAGE) from error


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return an RGB copy of `image` on white, without `image.info`."""
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=85)
    return buffer.getvalue()
