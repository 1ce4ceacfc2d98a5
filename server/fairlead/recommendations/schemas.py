from enum import StrEnum

from fairlead.jobs.schemas import JobSummary
from fairlead.search.schemas import CrewSummary


class PickReason(StrEnum):
    SAME_ROLE = "same_role"
    RELATED_ROLE = "related_role"
    LICENSES_VERIFIED = "licenses_verified"
    LICENSES_LISTED = "licenses_listed"
    EXPERIENCE_MET = "experience_met"
    AVAILABLE = "available"
    AVAILABLE_AT_START = "available_at_start"
    HOME_PORT = "home_port"
    CURRENT_PORT = "current_port"
    NEARBY = "nearby"
    SIMILAR_SKILLS = "similar_skills"
    HIGHER_PAY = "higher_pay"
    HIGHLY_RATED = "highly_rated"
    WORKED_TOGETHER = "worked_together"


class JobPick(JobSummary):
    reasons: list[PickReason]


class CrewPick(CrewSummary):
    reasons: list[PickReason]
