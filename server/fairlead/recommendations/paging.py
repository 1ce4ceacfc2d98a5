"""Pages through a search's results: a window in order of score, then the remainder in standard order."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from fairlead.core.database import is_among
from fairlead.core.pagination import PageRequest, encode_cursor
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.recommendations.cursors import PickCursor, RankKey, ScoreKey, decrypt_cursor, encrypt_cursor
from fairlead.recommendations.features import extract_features
from fairlead.recommendations.pairs import Pair
from fairlead.recommendations.reasons import list_reasons
from fairlead.recommendations.schemas import PickReason
from fairlead.recommendations.scorer import calculate_score, load_weights
from fairlead.search.candidates import Candidates
from fairlead.search.ranking import add_conditions, load_ranks

WINDOW_SIZE = 300
# The number of results that can enter the window while a user pages through it.
MAX_WINDOW_GROWTH = 100


@dataclass(frozen=True)
class PickSearch:
    viewer_id: UUID
    # The results, as the All tab orders them.
    candidates: Candidates
    # The same results, in the order that selects the window.
    window_candidates: Candidates
    # Takes result ids and today's date, and returns each result's pair.
    load_pairs: Callable[[list[UUID], date], Awaitable[dict[UUID, Pair]]]


class ScoredResult(NamedTuple):
    key: ScoreKey
    reasons: list[PickReason]


class PickPage(NamedTuple):
    # In display order. A result outside the window has no reasons.
    reasons_by_id: dict[UUID, list[PickReason]]
    next_cursor: str | None


async def load_window(uow: UnitOfWork, candidates: Candidates, window_end: RankKey | None) -> list[RankKey]:
    limit = WINDOW_SIZE if window_end is None else WINDOW_SIZE + MAX_WINDOW_GROWTH
    ranks = await load_ranks(uow, candidates, PageRequest(limit=limit))
    keys = [
        (-match_count, distance_km, -level, -rating_tenths, result_id)
        for match_count, distance_km, level, rating_tenths, result_id in ranks[:limit]
    ]
    return [key for key in keys if window_end is None or key <= window_end]


async def score_window(
    uow: UnitOfWork, search: PickSearch, window_ids: list[UUID], cursor: PickCursor, *, limit: int
) -> list[ScoredResult]:
    """Return the best `limit` results of the window that follow `cursor`."""
    if cursor.remainder_cursor or not window_ids:
        return []
    weights = await load_weights(uow, as_of=cursor.scored_at)
    pairs = await search.load_pairs(window_ids, cursor.scored_at.date())
    entries = []
    for result_id, pair in pairs.items():
        features = extract_features(pair)
        key = (-calculate_score(features, weights), result_id)
        if cursor.last_score_key is None or key > cursor.last_score_key:
            entries.append((key, pair, features))
    return [
        ScoredResult(key, list_reasons(pair, features, weights, viewer_id=search.viewer_id))
        for key, pair, features in sorted(entries)[:limit]
    ]


async def load_pick_page(uow: UnitOfWork, search: PickSearch, page: PageRequest) -> PickPage:
    settings = uow.runtime.settings
    cursor = decrypt_cursor(page.cursor, settings) if page.cursor else PickCursor(scored_at=uow.now)
    window = await load_window(uow, search.window_candidates, cursor.window_end)
    window_ids = [key[-1] for key in window]
    if window and cursor.window_end is None:
        cursor.window_end = window[-1]

    results = await score_window(uow, search, window_ids, cursor, limit=page.limit + 1)
    has_next_page = len(results) > page.limit
    reasons_by_id = {}
    for key, reasons in results[: page.limit]:
        reasons_by_id[key[-1]] = reasons
        cursor.last_score_key = key

    if not has_next_page:
        remainder = add_conditions(
            search.candidates, ~is_among(search.candidates.source.id_column, window_ids)
        )
        remainder_page = PageRequest(cursor.remainder_cursor, limit=page.limit - len(results))
        ranks = await load_ranks(uow, remainder, remainder_page)
        has_next_page = len(ranks) > remainder_page.limit
        for rank in ranks[: remainder_page.limit]:
            reasons_by_id[rank.id] = []
            cursor.remainder_cursor = encode_cursor(rank)

    return PickPage(reasons_by_id, encrypt_cursor(cursor, settings) if has_next_page else None)
