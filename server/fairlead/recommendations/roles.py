"""How well a person who holds one role can fill another, from 0 to 1."""

from functools import cache

from fairlead.catalog.entries import ROLES

NEIGHBOR_FIT = 0.6
STEP_UP_FIT = 0.5
SAME_DEPARTMENT_FIT = 0.15
# In these departments the roles form a career path. Elsewhere they are separate trades.
HIERARCHICAL_DEPARTMENTS = {"bridge", "deck", "engineering", "interior", "galley"}
# The key is the held role's seniority minus the required role's.
FIT_BY_SENIORITY_DIFFERENCE = {-1: STEP_UP_FIT, 0: NEIGHBOR_FIT, 1: 0.7, 2: 0.45}
# Overlapping work that department and seniority do not show. Each pair applies in both directions.
NEIGHBORING_ROLES = {
    "boat_manager": {"captain"},
    "bosun": {"second_officer", "chief_officer"},
    "charter_staff": {"steward", "deck_stew", "deckhand"},
    "deck_stew": {"steward"},
    "delivery_crew": {"deckhand", "lead_deckhand", "bosun", "second_officer", "chief_officer", "captain"},
    "dive_master": {"dive_instructor"},
    "shipyard_worker": {"dayworker", "deckhand", "painter", "shipwright", "welder", "rigger"},
    "watersports_instructor": {"dive_master", "dive_instructor", "tender_driver"},
}


@cache
def compare_roles(held_code: str, required_code: str) -> float:
    if held_code == required_code:
        return 1.0
    if required_code in NEIGHBORING_ROLES.get(held_code, ()):
        return NEIGHBOR_FIT
    if held_code in NEIGHBORING_ROLES.get(required_code, ()):
        return NEIGHBOR_FIT
    held, required = ROLES[held_code], ROLES[required_code]
    if held.department != required.department:
        return 0.0
    if held.department not in HIERARCHICAL_DEPARTMENTS:
        return SAME_DEPARTMENT_FIT
    return FIT_BY_SENIORITY_DIFFERENCE.get(held.seniority - required.seniority, SAME_DEPARTMENT_FIT)


def calculate_role_fit(held_codes: list[str], required_codes: list[str]) -> float:
    """Return the fit of the best pair of roles."""
    return max(
        (compare_roles(held, required) for held in held_codes for required in required_codes), default=0.0
    )
