from io import BytesIO

import pytest
from PIL import ExifTags, Image

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.profiles.models import Profile
from tests.clients import get_refusal
from tests.credentials.factories import build_document
from tests.profiles.factories import update_profile

VESSEL = {"name": "M/Y Solvind", "role": "deckhand", "lengthMeters": 46, "startYear": 2024, "endYear": 2025}


async def upload_photo(client, content=None):
    files = {"file": ("photo.jpg", content or build_document())}
    return (await client.request_json("PUT", "/me/photo", files=files))["profile"]


async def load_profile_row(runtime, client):
    async with begin_unit_of_work(runtime) as uow:
        return await uow.session.get_one(Profile, client.id)


async def test_update_keeps_omitted_fields(crew):
    await update_profile(crew, experienceYears=3, earlierVessels=[VESSEL], currentPort={"portCode": "palma"})

    profile = await update_profile(crew, headline="Tender driver")

    assert (profile["headline"], profile["experienceYears"]) == ("Tender driver", 3)
    assert (profile["earlierVessels"], profile["currentPort"]["portCode"]) == ([VESSEL], "palma")


async def test_null_clears_only_optional_fields(crew):
    await update_profile(crew, experienceYears=3, currentPort={"portCode": "palma"})

    profile = await update_profile(crew, name=None, homePort=None, experienceYears=None, currentPort=None)

    assert (profile["experienceYears"], profile["currentPort"]) == (None, None)
    assert (profile["name"], profile["homePort"]["portCode"]) == ("Maya Lindqvist", "antibes")


@pytest.mark.parametrize(
    ("body", "expected_field", "expected_code"),
    [
        ({"name": "  "}, "name", "string_too_short"),
        ({"headline": "x" * 121}, "headline", "string_too_long"),
        ({"bio": "x" * 4001}, "bio", "string_too_long"),
        ({"roles": []}, "roles", "too_short"),
        ({"licenseTags": ["passport"]}, "licenseTags", "unknown_code"),
        ({"experienceYears": 61}, "experienceYears", "less_than_equal"),
        ({"earlierVessels": [{**VESSEL, "endYear": 2023}]}, "earlierVessels.0", "end_before_start"),
    ],
)
async def test_update_names_invalid_field(crew, body, expected_field, expected_code):
    response = await crew.patch("/me/profile", json=body)

    assert {field: error["code"] for field, error in response.json()["fields"].items()} == {
        expected_field: expected_code
    }


async def test_completing_profile_awards_50_xp_once(crew):
    profile = await update_profile(crew, headline="Deckhand", bio="Three seasons.", experienceYears=0)
    assert (profile["missingFields"], profile["xp"]) == (["photoUrl"], 0)

    await upload_photo(crew)
    await crew.delete("/me/photo")
    profile = await upload_photo(crew)

    assert (profile["missingFields"], profile["xp"]) == ([], 50)


async def test_photo_is_stored_upright_without_metadata(crew, employer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = BytesIO()
    Image.new("RGB", (400, 300)).save(content, "JPEG", exif=exif)
    profile = await upload_photo(crew, content.getvalue())

    response = await employer.get(profile["photoUrl"].removeprefix("/api"))

    photo = Image.open(BytesIO(response.content))
    assert (photo.size, dict(photo.getexif())) == ((300, 400), {})


async def test_new_photo_deletes_previous_one(crew):
    previous_url = (await upload_photo(crew))["photoUrl"]

    await upload_photo(crew)

    assert get_refusal(await crew.get(previous_url.removeprefix("/api"))) == (404, "not_found")


async def test_pdf_is_rejected_as_photo(crew):
    response = await crew.put("/me/photo", files={"file": ("photo.jpg", build_document("PDF"))})

    assert get_refusal(response) == (422, "unsupported_photo")


async def test_search_text_follows_name_and_headline(crew, runtime):
    await update_profile(crew, name="Éloïse O’Hara", headline="Tender driver")

    assert (await load_profile_row(runtime, crew)).search_text == "eloise ohara tender driver"


async def test_search_licenses_add_lower_licenses_and_omit_ids_and_visas(crew, verifier, runtime):
    await update_profile(crew, licenseTags=["tender", "schengen"])
    await verifier.create_approved_credential(crew, "eng1")
    await verifier.create_approved_credential(crew, "passport")

    assert (await load_profile_row(runtime, crew)).search_licenses == ["eng1", "ml5", "powerboat_2", "tender"]
