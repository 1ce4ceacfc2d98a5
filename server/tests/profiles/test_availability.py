from tests.clients import get_refusal
from tests.contracts.factories import create_accepted_contract, create_offer
from tests.profiles.factories import set_availability


def list_intervals(ranges):
    return [(entry["start"], entry["end"]) for entry in ranges]


async def test_overlapping_and_adjacent_ranges_are_merged(crew):
    availability = await set_availability(
        crew,
        ("2027-03-22", "2027-03-22"),
        ("2027-03-16", "2027-03-20"),
        ("2027-03-10", "2027-03-15"),
        ("2027-03-11", "2027-03-12"),
    )

    assert list_intervals(availability["ranges"]) == [
        ("2027-03-10", "2027-03-20"),
        ("2027-03-22", "2027-03-22"),
    ]


async def test_saving_replaces_previous_ranges(crew):
    await set_availability(crew, ("2027-03-10", "2027-03-15"), ("2027-04-01", "2027-04-02"))

    availability = await set_availability(crew, ("2027-03-10", "2027-03-11"))

    assert list_intervals(availability["ranges"]) == [("2027-03-10", "2027-03-11")]


async def test_ended_range_is_not_listed(crew, clock):
    await set_availability(crew, ("2027-03-01", "2027-03-01"))

    clock.advance_time(days=1)

    assert (await crew.get_json("/me/availability"))["ranges"] == []


async def test_range_ending_before_its_start_is_rejected(crew):
    response = await crew.put(
        "/me/availability", json={"ranges": [{"start": "2027-03-10", "end": "2027-03-09"}]}
    )

    assert get_refusal(response) == (422, "validation_failed")


async def test_bookings_list_accepted_contracts_but_not_offers(crew, employer):
    await create_accepted_contract(employer, crew, startDate="2027-03-10", endDate="2027-03-12")
    await create_offer(employer, crew, startDate="2027-03-20", endDate="2027-03-21")

    bookings = (await crew.get_json("/me/availability"))["bookings"]

    assert list_intervals(bookings) == [("2027-03-10", "2027-03-12")]


async def test_public_free_ranges_omit_past_and_booked_dates(crew, employer, unrelated_user):
    await set_availability(crew, ("2027-02-20", "2027-03-20"), ("2027-04-01", "2027-04-05"))
    await create_accepted_contract(employer, crew, startDate="2027-03-10", endDate="2027-03-12")

    profile = await unrelated_user.get_json(f"/profiles/{crew.id}")

    assert list_intervals(profile["freeRanges"]) == [
        ("2027-03-01", "2027-03-09"),
        ("2027-03-13", "2027-03-20"),
        ("2027-04-01", "2027-04-05"),
    ]
    assert profile["availableNow"] is True
