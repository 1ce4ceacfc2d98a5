import pytest

from tests.moderation.factories import TARGET_FACTORIES, list_reports, send_report


@pytest.fixture
def create_report(crew, employer, staff):
    """Return an async factory of a report by `crew` of content by `employer`, as the admin queue lists it."""

    async def report_new_target(target_type="job"):
        target_id = await TARGET_FACTORIES[target_type](employer, crew)
        (await send_report(crew, target_type, target_id)).raise_for_status()
        return (await list_reports(staff))[-1] | {"targetId": target_id}

    return report_new_target
