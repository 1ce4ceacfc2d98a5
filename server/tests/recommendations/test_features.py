import pytest

from fairlead.recommendations.scorer import INITIAL_WEIGHTS, calculate_score
from tests.chat.factories import send_message
from tests.contracts.factories import create_completed_contract
from tests.credentials.factories import build_document
from tests.jobs.factories import create_job
from tests.profiles.factories import set_availability, update_profile
from tests.recommendations.factories import load_features


@pytest.fixture
async def job(employer):
    return await create_job(
        employer, description="Varnish and teak. A young Polish woman like Zofia, aged 25."
    )


async def load_score(crew, job):
    return calculate_score(await load_features(crew, job), INITIAL_WEIGHTS)


async def test_name_does_not_change_score(crew, job):
    expected_score = await load_score(crew, job)

    await update_profile(crew, name="Zofia Teak")

    assert await load_score(crew, job) == expected_score


async def test_photo_does_not_change_score(crew, job):
    # The photo then completes the profile, which earns XP.
    await update_profile(crew, headline="Deckhand", bio="Two seasons.", experienceYears=2)
    expected_score = await load_score(crew, job)

    await crew.request_json("PUT", "/me/photo", files={"file": ("photo.png", build_document())})

    assert await load_score(crew, job) == expected_score


async def test_chat_text_does_not_change_score(runtime, crew, employer, job):
    expected_score = await load_score(crew, job)

    await send_message(runtime, crew, employer, "I know varnish and teak.")

    assert await load_score(crew, job) == expected_score


async def test_name_age_sex_and_nationality_in_bio_do_not_change_score(crew, job):
    await update_profile(crew, bio="Varnish.")
    expected_score = await load_score(crew, job)

    await update_profile(crew, bio="Varnish. I am Zofia, a young Polish woman aged 25.")

    assert await load_score(crew, job) == expected_score


async def test_text_similarity_matches_synonyms(crew, job):
    await update_profile(crew, headline="Charter deckhand", bio="Brightwork and caulking.")

    assert (await load_features(crew, job)).text_similarity == 1


async def test_partial_availability_is_negative(crew, job):
    await set_availability(crew, ("2027-03-01", "2027-03-12"))

    assert (await load_features(crew, job)).availability == pytest.approx(-0.28)


@pytest.mark.parametrize(
    ("pay", "expected_shortfall"),
    [
        ({"rateMinor": 15000}, 0.5),
        ({"rateMinor": 1875, "rateUnit": "hour"}, 0.5),
        ({"rateMinor": 330000, "rateUnit": "month"}, 0.5),
        ({"rateMinor": 75000, "rateUnit": "fixed"}, 0.5),
        ({"rateMinor": 15000, "currency": "USD"}, 0),
    ],
)
async def test_pay_is_compared_per_day_within_one_currency(crew, employer, pay, expected_shortfall):
    await create_completed_contract(employer, crew, rateMinor=20000)

    features = await load_features(crew, await create_job(employer, **pay))

    assert features.pay_shortfall == expected_shortfall
