from collections.abc import Collection, Iterable, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from fairlead.contracts.models import BOOKED_STATES, Contract
from fairlead.core.clock import get_local_date
from fairlead.core.database import is_among
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.models import AvailabilityRange, Profile
from fairlead.profiles.schemas import Availability, BookedRange, DateRange
from fairlead.profiles.standing import lock_profile

ONE_DAY = timedelta(days=1)


def merge_ranges(ranges: Iterable[DateRange]) -> list[DateRange]:
    """Return `ranges` in order, with overlapping and adjacent ones joined."""
    merged_ranges: list[DateRange] = []
    for date_range in sorted(ranges, key=lambda entry: entry.start):
        if merged_ranges and date_range.start <= merged_ranges[-1].end + ONE_DAY:
            merged_ranges[-1].end = max(merged_ranges[-1].end, date_range.end)
        else:
            merged_ranges.append(date_range.model_copy())
    return merged_ranges


def list_free_ranges(availability: Availability, today: date) -> list[DateRange]:
    """Return the available dates from `today` on that no booking occupies."""
    intervals = [(max(entry.start, today), entry.end) for entry in availability.ranges]
    for booking in availability.bookings:
        earlier_parts = [(start, min(end, booking.start - ONE_DAY)) for start, end in intervals]
        later_parts = [(max(start, booking.end + ONE_DAY), end) for start, end in intervals]
        intervals = [(start, end) for start, end in earlier_parts + later_parts if start <= end]
    return [DateRange(start=start, end=end) for start, end in intervals]


async def list_bookings(uow: UnitOfWork, user_ids: Collection[UUID]) -> Sequence[Contract]:
    """Return the contracts that occupy dates of `user_ids`, by start date."""
    statement = select(Contract).where(
        is_among(Contract.crew_id, user_ids), Contract.state.in_(BOOKED_STATES), Contract.blocks_dates
    )
    return (await uow.session.scalars(statement.order_by(Contract.start_date, Contract.id))).all()


async def get_availability(uow: UnitOfWork, user_id: UUID) -> Availability:
    """Return the ranges and bookings of `user_id` that have not ended."""
    profile = await uow.session.get_one(Profile, user_id)
    today = get_local_date(uow.now, profile.time_zone)
    rows = await uow.session.scalars(
        select(AvailabilityRange)
        .where(AvailabilityRange.user_id == user_id, AvailabilityRange.end_date >= today)
        .order_by(AvailabilityRange.start_date)
    )
    return Availability(
        ranges=[DateRange(start=row.start_date, end=row.end_date) for row in rows],
        bookings=[
            BookedRange(
                contract_id=contract.id,
                title=contract.title,
                start=contract.start_date,
                end=contract.end_date,
            )
            for contract in await list_bookings(uow, [user_id])
            if contract.end_date >= today
        ],
    )


async def set_availability(uow: UnitOfWork, *, user_id: UUID, ranges: Iterable[DateRange]) -> Availability:
    await lock_profile(uow, user_id)
    await uow.session.execute(delete(AvailabilityRange).where(AvailabilityRange.user_id == user_id))
    uow.session.add_all(
        AvailabilityRange(user_id=user_id, start_date=entry.start, end_date=entry.end)
        for entry in merge_ranges(ranges)
    )
    return await get_availability(uow, user_id)
