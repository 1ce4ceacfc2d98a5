"""Judges uploads by their content and re-encodes images. These functions block; call them in a thread."""

from io import BytesIO

from PIL import Image, ImageOps
from pypdf import PdfReader

from fairlead.core.errors import InvalidInputError

MAX_IMAGE_PIXELS = 100_000_000
JPEG_QUALITY = 85
PDF_SIGNATURE = b"%PDF-"

# encode_image enforces MAX_IMAGE_PIXELS before it decodes any pixel.
Image.MAX_IMAGE_PIXELS = None


class UnsupportedFileError(InvalidInputError):
    code = "unsupported_file"


class UnsupportedPhotoError(InvalidInputError):
    code = "unsupported_photo"


class UnreadablePdfError(InvalidInputError):
    code = "unreadable_pdf"


class ImageTooLargeError(InvalidInputError):
    code = "image_too_large"


def scale_to_8_bits(image: Image.Image) -> Image.Image:
    """Pillow's own conversion clips a 16-bit grayscale scan to white."""
    return image.point(lambda value: value / 257).convert("L") if image.mode == "I;16" else image


def encode_image(content: bytes, *, max_edge_pixels: int) -> bytes:
    """Return `content` as an upright JPEG with no metadata, at most `max_edge_pixels` on each side."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as source:
            if source.width * source.height > MAX_IMAGE_PIXELS:
                raise ImageTooLargeError(
                    f"file exceeds {MAX_IMAGE_PIXELS} pixels", field="file", limit=MAX_IMAGE_PIXELS
                )
            image = scale_to_8_bits(source)
            image.thumbnail((max_edge_pixels, max_edge_pixels))
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedPhotoError("file is not a readable JPG or PNG", field="file") from error

    # A new image has none of the source's metadata, and gives transparent pixels a white background.
    flat_image = Image.new("RGB", upright_image.size, "white")
    flat_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    flat_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def validate_pdf(content: bytes) -> None:
    try:
        PdfReader(BytesIO(content)).pages[0]
    except Exception as error:  # pypdf raises built-in exceptions as well as its own for a damaged file.
        raise UnreadablePdfError("file is a damaged or password-protected PDF", field="file") from error


def encode_document(content: bytes, *, max_edge_pixels: int) -> tuple[bytes, str]:
    """Return the bytes to store for a PDF, JPG or PNG, and their content type."""
    if content.startswith(PDF_SIGNATURE):
        validate_pdf(content)
        return content, "application/pdf"
    try:
        return encode_image(content, max_edge_pixels=max_edge_pixels), "image/jpeg"
    except UnsupportedPhotoError as error:
        raise UnsupportedFileError("file is not a readable PDF, JPG or PNG", field="file") from error
