"""Draws specimen identity cards and contracts."""

from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from fareej.core.formatting import format_date
from fareej.documents.models import DocumentType

INK = "#1F2937"
MUTED_INK = "#6B7280"
# The header colour and the paper colour.
CARD_COLOURS: dict[str, tuple[str, str]] = {
    DocumentType.PASSPORT: ("#6B1F33", "#F8F1E7"),
    DocumentType.VISA: ("#1F5C4A", "#EEF7F0"),
    DocumentType.EMIRATES_ID: ("#1D4E89", "#EEF4FB"),
}
CONTRACT_CLAUSES = [
    "1. The landlord lets the home to the tenant for twelve months.",
    "2. Rent is paid in the instalments of the payment schedule.",
    "3. The deposit is returned after move-out, less any deductions.",
    "4. The tenant keeps the home in good order and reports faults.",
    "5. New terms are offered 90 days before the lease ends.",
]


def draw_identity_card(*, document_type: str, full_name: str, expiry_date: date) -> bytes:
    """Return a JPEG."""
    header_colour, paper_colour = CARD_COLOURS[document_type]
    image = Image.new("RGB", (1200, 760), paper_colour)
    canvas = ImageDraw.Draw(image)
    for radius in range(60, 900, 36):
        canvas.circle((1100, 720), radius, outline="white", width=3)
    canvas.rectangle((0, 0, 1200, 130), header_colour)
    _draw_text(canvas, (56, 38), str(DocumentType(document_type).label).upper(), 52, "white")
    _draw_text(canvas, (930, 48), "SPECIMEN", 38, "white")
    canvas.rounded_rectangle((56, 190, 346, 560), 20, "#D5DAE1")
    canvas.circle((201, 325), 72, "#8A94A6")
    canvas.pieslice((81, 420, 321, 700), 180, 360, "#8A94A6")
    # Pillow's built-in font has Latin letters only.
    printed_name = full_name if full_name.isascii() else "Specimen Holder"
    fields = {
        "Name": printed_name,
        "Number": "000-0000-0000000-0",
        "Date of expiry": format_date(expiry_date),
    }
    for index, (label, value) in enumerate(fields.items()):
        _draw_text(canvas, (400, 196 + 128 * index), label, 28, MUTED_INK)
        _draw_text(canvas, (400, 234 + 128 * index), value, 50, INK)
    machine_line = f"SPECIMEN<<{printed_name.upper().replace(' ', '<')}".ljust(40, "<")
    _draw_text(canvas, (56, 640), machine_line, 40, INK)
    return _encode_image(image, "JPEG")


def draw_contract(*, full_name: str) -> bytes:
    """Return a one-page PDF."""
    image = Image.new("RGB", (827, 1169), "white")
    canvas = ImageDraw.Draw(image)
    _draw_text(canvas, (80, 90), "Tenancy contract", 44, INK)
    _draw_text(canvas, (80, 156), "SPECIMEN", 22, MUTED_INK)
    for index, clause in enumerate(CONTRACT_CLAUSES):
        _draw_text(canvas, (80, 260 + 60 * index), clause, 21, INK)
    _draw_text(canvas, (80, 940), full_name if full_name.isascii() else "Signed", 34, "#1D4E89")
    canvas.line((80, 990, 420, 990), INK, 2)
    _draw_text(canvas, (80, 1002), "The tenant", 20, MUTED_INK)
    return _encode_image(image, "PDF")


def _draw_text(
    canvas: ImageDraw.ImageDraw, position: tuple[int, int], text: str, size: int, colour: str
) -> None:
    canvas.text(position, text, colour, ImageFont.load_default(size))


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()
