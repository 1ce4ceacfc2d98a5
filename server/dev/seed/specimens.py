"""Draws invented documents from invented issuers, each marked as a specimen."""

from datetime import date
from functools import cache
from io import BytesIO
from math import sin
from zlib import crc32

from anyascii import anyascii
from PIL import Image, ImageDraw, ImageFont

from fairlead.catalog.entries import LICENSES
from fairlead.credentials.queries import PRIVATE_CODES

WIDTH, HEIGHT = 1000, 680
INK, MUTED_INK, GOLD = "#14284b", "#5b6b82", "#b08d3c"

load_font = cache(ImageFont.load_default)


@cache
def draw_background(paper_color: str, line_color: str) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), paper_color)
    draw = ImageDraw.Draw(image)
    for top in range(-20, HEIGHT + 20, 14):
        draw.line([(x, top + 12 * sin(x / 55 + top / 60)) for x in range(0, WIDTH + 1, 10)], line_color)
    watermark = Image.new("L", image.size)
    ImageDraw.Draw(watermark).text((WIDTH / 2, HEIGHT / 2), "SPECIMEN", 44, load_font(180), "mm")
    image.paste("#be2a2a", mask=watermark.rotate(18, Image.Resampling.BILINEAR))
    return image


def draw_identity_page(title: str, name: str, details: dict[str, str]) -> Image.Image:
    image = draw_background("#eef4f7", "#dbe8ef").copy()
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, WIDTH, 96), INK)
    draw.text((48, 48), title.upper(), "white", load_font(38), "lm")
    draw.text((WIDTH - 48, 48), "REPUBLIC OF EXAMPLIA", "#b9cce0", load_font(22), "rm")
    draw.rectangle((48, 140, 308, 480), "#cfdde8")
    draw.ellipse((118, 205, 238, 345), "#7f95ad")
    draw.pieslice((68, 360, 288, 600), 180, 360, "#7f95ad")
    for index, (label, value) in enumerate({"Name": name.upper(), **details}.items()):
        draw.text((350, 142 + index * 90), label, MUTED_INK, load_font(20))
        draw.text((350, 168 + index * 90), value, INK, load_font(34))
    draw.rectangle((0, 530, WIDTH, HEIGHT), "white")
    for index, line in enumerate([f"SPECIMEN  {name}", " ".join(details.values())]):
        for column, character in enumerate(line.upper().ljust(40).replace(" ", "<")[:40]):
            draw.text((60 + column * 22.5, 580 + index * 50), character, INK, load_font(28), "mm")
    return image


def draw_certificate(title: str, name: str, details: dict[str, str]) -> Image.Image:
    image = draw_background("#fffdf6", "#f6f0df").copy()
    draw = ImageDraw.Draw(image)
    draw.rectangle((22, 22, WIDTH - 22, HEIGHT - 22), outline=INK, width=5)
    draw.rectangle((34, 34, WIDTH - 34, HEIGHT - 34), outline=GOLD, width=2)
    for rotation in (0, 45):
        draw.regular_polygon((WIDTH / 2, 105, 40), 4, rotation, GOLD)
    draw.circle((WIDTH / 2, 105), 18, outline="white", width=3)
    lines = [
        (178, "EXAMPLIA MARITIME ACADEMY", 24, MUTED_INK),
        (245, title, 58, INK),
        (320, "This is to certify that", 22, MUTED_INK),
        (372, name, 44, INK),
        (426, "has met the standard required for this certificate.", 22, MUTED_INK),
    ]
    for top, text, size, color in lines:
        draw.text((WIDTH / 2, top), text, color, load_font(size), "mm")
    for index, (label, value) in enumerate(details.items()):
        center = 220 + index * 280
        draw.text((center, 535), value, INK, load_font(28), "mm")
        draw.line((center - 110, 560, center + 110, 560), GOLD, 2)
        draw.text((center, 582), label, MUTED_INK, load_font(19), "mm")
    return image


def draw_specimen(
    *, credential_type: str, holder_name: str, issued: date, expiry: date | None, as_pdf: bool
) -> bytes:
    # Pillow's bundled font has no accented letters.
    name = anyascii(holder_name).removeprefix("Capt. ")
    details = {
        "Number": f"EX{crc32(f'{name}{credential_type}'.encode()) % 10**7:07d}",
        "Date of issue": f"{issued:%d %b %Y}",
        "Date of expiry": f"{expiry:%d %b %Y}" if expiry else "No expiry",
    }
    draw_page = draw_identity_page if credential_type in PRIVATE_CODES else draw_certificate
    output = BytesIO()
    draw_page(LICENSES[credential_type].label, name, details).save(
        output, "PDF" if as_pdf else "JPEG", quality=90
    )
    return output.getvalue()
