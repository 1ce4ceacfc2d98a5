"""Ranks one page in two queries.

The first samples the candidates that match the most tags. The second sorts those match counts that
the sample holds completely, and reads the next one location by location. Both repeat only when a
cursor leaves too few rows in these match counts to fill the page.
"""

from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, union_all

from fairlead.core.pagination import PageRequest, decode_cursor, encode_cursor
from fairlead.core.planner import configure_search_planner, disable_gin_indexes
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.search.candidates import Candidates
from fairlead.search.conditions import Condition
from fairlead.search.ordering import Rank, build_parameters, select_by_location, select_by_sorting
from fairlead.search.sampling import select_sample

MAX_SORTED_ROW_COUNT = 300

RankRows = list[Row[*tuple[Any, ...]]]


@dataclass(frozen=True)
class RankedIds:
    ids: list[UUID]
    next_cursor: str | None


def add_conditions(candidates: Candidates, *conditions: Condition) -> Candidates:
    return replace(candidates, conditions=[*candidates.conditions, *conditions])


def decode_boundary(candidates: Candidates, cursor: str | None) -> Rank:
    """Return the last rank of the previous page, or without a cursor a rank that precedes all others."""
    if cursor:
        return Rank(*decode_cursor(cursor, (int, float, int, int, UUID)))
    return Rank(len(candidates.tags) + 1, 0.0, 0, 0, UUID(int=0))


async def load_ranks(uow: UnitOfWork, candidates: Candidates, page: PageRequest) -> RankRows:
    """Return the ranks that follow the cursor: at most one more than the page holds."""
    boundary = decode_boundary(candidates, page.cursor)
    parameters = build_parameters(candidates.origin, boundary, row_limit=page.limit + 1)

    ranks: RankRows = []
    # The highest match count whose candidates are not ranked yet.
    match_count = min(boundary.match_count, len(candidates.tags))
    while match_count >= candidates.min_match_count and len(ranks) <= page.limit:
        await configure_search_planner(uow.session)
        sample_select = select_sample(candidates, max_match_count=match_count, size=MAX_SORTED_ROW_COUNT + 1)
        sample = (await uow.session.execute(sample_select)).all()
        # A full sample may hold only some of the candidates with its lowest match count.
        match_count = sample[-1].match_count if len(sample) > MAX_SORTED_ROW_COUNT else -1
        counts_by_id = {row_id: count for row_id, count in sample if count > match_count}
        parameters.update(ids=[*counts_by_id], match_counts=[*counts_by_id.values()], match_count=match_count)

        statement: Executable = select_by_sorting(candidates.source)
        if match_count >= 0 and len(counts_by_id) <= page.limit:
            by_location = select_by_location(candidates)
            statement = (
                union_all(select_by_sorting(candidates.source), by_location) if counts_by_id else by_location
            )
            match_count -= 1
        # For a word that it believes to be rare, PostgreSQL would repeat one GIN scan at every location.
        await disable_gin_indexes(uow.session)
        ranks += await uow.session.execute(statement, parameters)
    return ranks[: page.limit + 1]


async def rank_candidates(uow: UnitOfWork, candidates: Candidates, page: PageRequest) -> RankedIds:
    rows = await load_ranks(uow, candidates, page)
    page_rows = rows[: page.limit]
    next_cursor = encode_cursor(page_rows[-1]) if len(rows) > page.limit else None
    return RankedIds(ids=[row.id for row in page_rows], next_cursor=next_cursor)
