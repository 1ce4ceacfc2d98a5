"""Selects the candidates that match the most tags."""

from itertools import combinations
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    and_,
    desc,
    func,
    literal,
    or_,
    select,
    union_all,
)

from fairlead.catalog.tag_masks import build_mask
from fairlead.search.candidates import CREW_SOURCE, Candidates, Tag
from fairlead.search.conditions import Condition

# The number of combinations of tags grows exponentially.
MAX_COMBINED_TAG_COUNT = 5

SampleSelect = Select[*tuple[Any, ...]]


def build_match_count(candidates: Candidates) -> ColumnElement[int]:
    """A tag with several codes counts once, however many of them a row holds."""

    def count_bits(bits: list[int]) -> ColumnElement[int]:
        return func.bit_count(candidates.source.model.tag_mask.bitwise_and(build_mask(bits)), type_=Integer)

    match_count = count_bits([tag.bits[0] for tag in candidates.tags if len(tag.bits) == 1])
    for tag in candidates.tags:
        if len(tag.bits) > 1:
            match_count += func.least(count_bits(tag.bits), 1)
    return match_count


def has_min_match_count(tags: list[Tag], match_count: int) -> Condition:
    """Return the condition in a form that a GIN index on the tags can serve."""
    matches = [tag.condition for tag in tags]
    return or_(*(and_(*combination) for combination in combinations(matches, match_count)))


def select_candidates(candidates: Candidates, match_count: ColumnElement[int]) -> SampleSelect:
    return select(candidates.source.id_column.label("id"), match_count.label("match_count")).where(
        *candidates.conditions
    )


def select_with_match_count(candidates: Candidates, match_count: int) -> SampleSelect:
    statement = select_candidates(candidates, literal(match_count))
    if match_count > candidates.min_match_count:
        statement = statement.where(has_min_match_count(candidates.tags, match_count))
    if match_count < len(candidates.tags):
        statement = statement.where(build_match_count(candidates) <= match_count)
    return statement


def select_sample(
    candidates: Candidates, *, max_match_count: int, size: int
) -> SampleSelect | CompoundSelect[*tuple[Any, ...]]:
    """Select `size` rows of (id, match_count), in descending order of match count from `max_match_count`."""
    match_counts = range(max_match_count, candidates.min_match_count - 1, -1)
    if len(match_counts) == 1:
        return select_with_match_count(candidates, max_match_count).limit(size)

    if candidates.source is CREW_SOURCE and len(candidates.tags) <= MAX_COMBINED_TAG_COUNT:
        # Profiles are too many to scan. PostgreSQL runs limited branches in order, until the outer limit.
        branches = [select_with_match_count(candidates, count).limit(size) for count in match_counts]
        return union_all(*branches).limit(size)

    match_count = build_match_count(candidates)
    statement = select_candidates(candidates, match_count).order_by(desc("match_count")).limit(size)
    return (
        statement.where(match_count <= max_match_count)
        if max_match_count < len(candidates.tags)
        else statement
    )
