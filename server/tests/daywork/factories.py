def build_urgent_body(**overrides):
    """Return deckhand work in Antibes at 14:00 on the test clock's date."""
    return {
        "role": "deckhand",
        "location": {"portCode": "antibes"},
        "day": "today",
        "startTime": "14:00",
        "rateMinor": 18000,
        "currency": "EUR",
        **overrides,
    }


async def publish_urgent_job(employer, **overrides):
    return await employer.post_json("/daywork/jobs", build_urgent_body(**overrides))


async def create_urgent_job(employer, **overrides):
    """Return the detail of a new urgent job."""
    fan_out = await publish_urgent_job(employer, **overrides)
    return await employer.get_json(f"/jobs/{fan_out['jobId']}")
