"""Ranks each scenario through the product's own services, and compares the orders with the labels."""

from typing import NamedTuple
from uuid import UUID

from sklearn.metrics import ndcg_score

from evaluation.scenarios import Labels
from evaluation.seed import build_id
from fairlead.core.pagination import MAX_PAGE_SIZE, PageRequest
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.profiles.coordinates import load_user_coordinates
from fairlead.recommendations.service import list_crew_picks, list_job_picks, order_crew_for_job
from fairlead.search.candidates import build_crew_candidates
from fairlead.search.ranking import rank_candidates
from fairlead.search.schemas import CrewFilters, JobFilters
from fairlead.search.service import search_jobs

NDCG_CUTOFF = 10
# One page holds every person or job of the scenarios.
PAGE = PageRequest(limit=MAX_PAGE_SIZE)


class Measurement(NamedTuple):
    standard_ndcg: float
    picks_ndcg: float


def calculate_ndcg(ranked_ids: list[UUID], labels: Labels) -> float:
    """Only the relative order of the labelled candidates counts. The gain is the label itself."""
    scores = [-ranked_ids.index(build_id(key)) for key in labels]
    return float(ndcg_score([list(labels.values())], [scores], k=NDCG_CUTOFF))


async def measure_jobs_for_crew(uow: UnitOfWork, crew_key: str, labels: Labels) -> Measurement:
    viewer_id = build_id(crew_key)
    standard = await search_jobs(uow, viewer_id=viewer_id, filters=JobFilters(), page=PAGE)
    picks = await list_job_picks(uow, viewer_id=viewer_id, filters=JobFilters(), page=PAGE)
    return Measurement(
        standard_ndcg=calculate_ndcg([job.id for job in standard.items], labels),
        picks_ndcg=calculate_ndcg([job.id for job in picks.items], labels),
    )


async def measure_crew_for_job(uow: UnitOfWork, job_key: str, labels: Labels) -> Measurement:
    """The standard order counts the job's roles and licenses as tag matches, and starts from its port."""
    job = await uow.session.get_one(Job, build_id(job_key))
    origin = await load_user_coordinates(uow, job.employer_id)
    candidates = await build_crew_candidates(
        uow, viewer_id=job.employer_id, filters=CrewFilters(), origin=origin
    )
    standard = await rank_candidates(uow, await order_crew_for_job(uow, candidates, job), PAGE)
    picks = await list_crew_picks(
        uow, viewer_id=job.employer_id, job_id=job.id, filters=CrewFilters(), page=PAGE
    )
    return Measurement(
        standard_ndcg=calculate_ndcg(standard.ids, labels),
        picks_ndcg=calculate_ndcg([member.id for member in picks.items], labels),
    )
