"""How an Application relates to the contracts of its job and author."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from fairlead.applications.models import Application
from fairlead.contracts.models import BOOKED_STATES, OFFER_STATES, Contract, ContractState

HIRED_STATES = (*BOOKED_STATES, ContractState.SUBMITTED, ContractState.DISPUTED, ContractState.COMPLETED)
CURRENT_STATES = (*OFFER_STATES, *HIRED_STATES)


def select_contract_ids(states: tuple[ContractState, ...]) -> Select[UUID]:
    return select(Contract.id).where(
        Contract.job_id == Application.job_id,
        Contract.crew_id == Application.crew_id,
        Contract.state.in_(states),
    )


def is_hired() -> ColumnElement[bool]:
    return select_contract_ids(HIRED_STATES).exists()


def build_current_contract_id() -> ColumnElement[UUID]:
    """Return the id of the latest open offer or accepted contract; null without one."""
    return select_contract_ids(CURRENT_STATES).order_by(Contract.id.desc()).limit(1).scalar_subquery()
