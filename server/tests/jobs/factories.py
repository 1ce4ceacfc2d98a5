def build_job_body(**overrides):
    """Return a published five-day job in Antibes that starts nine days after the test clock's date."""
    return {
        "title": "Charter deckhand",
        "type": "temp",
        "roleTags": ["deckhand"],
        "location": {"portCode": "antibes"},
        "startDate": "2027-03-10",
        "endDate": "2027-03-14",
        "rateMinor": 18000,
        "currency": "EUR",
        "rateUnit": "day",
        **overrides,
    }


async def create_job(employer, **overrides):
    return await employer.post_json("/jobs", build_job_body(**overrides))


async def create_application(crew, job, note=""):
    return await crew.post_json(f"/jobs/{job['id']}/applications", {"note": note})


async def create_vessel(owner, **overrides):
    return await owner.post_json(
        "/organizations", {"kind": "vessel", "name": "M/Y Halcyon Reach", **overrides}
    )


async def list_notification_titles(user):
    return [notification["title"] for notification in (await user.get_json("/notifications"))["items"]]
