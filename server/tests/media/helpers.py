from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from tests.helpers import ApiClient


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_image(size=(400, 300), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def build_pdf(size_bytes=1000):
    trailer = b"\n%%EOF\n"
    return b"%PDF-1.7\n".ljust(size_bytes - len(trailer)) + trailer


def upload_file(user, content, *, file_name="scan.jpg", **fields):
    body = {"context": "document", "file": SimpleUploadedFile(file_name, content), **fields}
    return ApiClient(user).post("/media", body, format="multipart")


def download_file(user, file_key, **query):
    return ApiClient(user).get(f"/media/{file_key}", query)


def download_image(user, upload_response, **query):
    response = download_file(user, upload_response.json()["fileKey"], **query)
    return Image.open(BytesIO(response.getvalue()))
