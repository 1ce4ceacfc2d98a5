from io import BytesIO

import pytest
from PIL import Image

from fairlead.files.content import encode_image


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [("I;16", 128 * 257, "PNG"), ("LA", (128, 255), "PNG"), ("CMYK", (0, 0, 0, 127), "JPEG")],
)
def test_gray_scan_stays_gray(mode, color, image_format):
    scan = BytesIO()
    Image.new(mode, (400, 300), color).save(scan, image_format)

    stored_image = Image.open(BytesIO(encode_image(scan.getvalue(), max_edge_pixels=40)))

    assert stored_image.getpixel((20, 15)) == (128, 128, 128)
