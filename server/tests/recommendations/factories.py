from uuid import UUID

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.recommendations.features import extract_features
from fairlead.recommendations.pairs import load_pairs

JOB_PICKS_PATH = "/recommendations/jobs"


def build_crew_picks_path(job):
    return f"/recommendations/jobs/{job['id']}/crew"


async def list_job_picks(crew, **filters):
    return (await crew.get_json(JOB_PICKS_PATH, **filters))["items"]


async def list_crew_picks(employer, job, **filters):
    return (await employer.get_json(build_crew_picks_path(job), **filters))["items"]


async def load_features(crew, job):
    """The API never returns features, so this calls the service layer."""
    async with begin_unit_of_work(crew.runtime) as uow:
        [pair] = await load_pairs(
            uow, viewer_id=crew.id, crew_ids=[crew.id], job_ids=[UUID(job["id"])], today=uow.now.date()
        )
        return extract_features(pair)
