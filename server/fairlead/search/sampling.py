"""Selects the candidates that match the most tags."""

from itertools import combinations
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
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
from fairlead.profiles.models import MANY_ROLES_COUNT, Profile
from fairlead.search.candidates import JOB_SOURCE, Candidates, Tag
from fairlead.search.conditions import Condition, is_any_of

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


def select_candidates(candidates: Candidates) -> SampleSelect:
    id_column = candidates.source.id_column
    statement = select(id_column.label("id")).where(*candidates.conditions)
    if candidates.possible_ids is None:
        return statement
    return statement.where(is_any_of(id_column, candidates.possible_ids))


def select_with_match_count(candidates: Candidates, match_count: int) -> SampleSelect:
    statement = select_candidates(candidates).add_columns(literal(match_count).label("match_count"))
    if match_count > candidates.min_match_count:
        statement = statement.where(has_min_match_count(candidates.tags, match_count))
    if match_count < len(candidates.tags):
        statement = statement.where(build_match_count(candidates) <= match_count)
    return statement


def select_sorted(candidates: Candidates, *, max_match_count: int) -> SampleSelect:
    match_count = build_match_count(candidates)
    statement = select_candidates(candidates).add_columns(match_count.label("match_count"))
    if max_match_count < len(candidates.tags):
        statement = statement.where(match_count <= max_match_count)
    return statement.order_by(desc("match_count"))


def list_branches(candidates: Candidates, max_match_count: int) -> list[SampleSelect]:
    """Return statements whose rows, concatenated, descend in match count from `max_match_count`."""
    match_counts = range(max_match_count, candidates.min_match_count - 1, -1)
    if len(match_counts) == 1:
        return [select_with_match_count(candidates, max_match_count)]

    # Open jobs and `possible_ids` are few enough to scan. All profiles are not.
    if candidates.source is JOB_SOURCE or candidates.possible_ids is not None:
        return [select_sorted(candidates, max_match_count=max_match_count)]
    if len(candidates.tags) <= MAX_COMBINED_TAG_COUNT:
        return [select_with_match_count(candidates, match_count) for match_count in match_counts]

    # Only a profile that has many roles can match many, and those profiles have an index of their own.
    return [
        select_sorted(candidates, max_match_count=max_match_count).where(
            func.cardinality(Profile.roles) >= MANY_ROLES_COUNT,
            build_match_count(candidates) >= MANY_ROLES_COUNT,
        ),
        select_sorted(candidates, max_match_count=min(max_match_count, MANY_ROLES_COUNT - 1)),
    ]


def select_sample(candidates: Candidates, *, max_match_count: int, size: int) -> Executable:
    """Select `size` rows of (id, match_count). PostgreSQL runs the branches in order until it has them."""
    branches = [branch.limit(size) for branch in list_branches(candidates, max_match_count)]
    return union_all(*branches).limit(size) if len(branches) > 1 else branches[0]
