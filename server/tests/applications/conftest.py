import pytest

from tests.jobs.factories import create_job


@pytest.fixture
async def job(employer):
    return await create_job(employer, licenseTags=["stcw"], minExperience=2)


@pytest.fixture
def applications_path(job):
    return f"/jobs/{job['id']}/applications"
