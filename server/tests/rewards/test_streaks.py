from datetime import datetime


async def open_app(user, time_zone="Europe/Paris"):
    await user.post_json("/me/streak-days", {"timeZone": time_zone})


async def get_streak_and_xp(user):
    rewards = await user.get_json("/me/rewards")
    return rewards["streak"]["days"], rewards["xp"]


async def test_sign_up_day_starts_streak_without_xp(crew):
    await open_app(crew)

    assert await get_streak_and_xp(crew) == (1, 0)


async def test_next_calendar_day_counts_after_39_hours(crew, clock):
    clock.current_time = datetime.fromisoformat("2027-03-08T07:00+01:00")
    await open_app(crew)

    clock.current_time = datetime.fromisoformat("2027-03-09T22:00+01:00")
    await open_app(crew)

    assert await get_streak_and_xp(crew) == (2, 20)


async def test_second_opening_on_one_day_changes_nothing(crew, clock):
    clock.advance_time(days=1)

    await open_app(crew)
    await open_app(crew)

    assert await get_streak_and_xp(crew) == (1, 10)


async def test_streak_is_zero_after_missed_day(crew, clock):
    await open_app(crew)

    clock.advance_time(days=2)

    assert await get_streak_and_xp(crew) == (0, 0)


async def test_opening_after_missed_day_starts_new_streak(crew, clock):
    await open_app(crew)
    clock.advance_time(days=2)

    await open_app(crew)

    assert await get_streak_and_xp(crew) == (1, 10)


async def test_travel_west_does_not_repeat_a_day(crew, clock):
    clock.advance_time(days=1)

    for time_zone in ("Pacific/Auckland", "Pacific/Honolulu", "Pacific/Auckland"):
        await open_app(crew, time_zone)

    assert await get_streak_and_xp(crew) == (1, 10)


async def test_date_skipped_by_travel_east_keeps_streak(crew, clock):
    await open_app(crew)
    clock.advance_time(days=1)

    await open_app(crew, "Pacific/Auckland")

    assert await get_streak_and_xp(crew) == (2, 10)


async def test_week_marks_days_with_an_opening(crew, clock):
    for day_count in (1, 2):
        clock.advance_time(days=day_count)
        await open_app(crew)

    week = (await crew.get_json("/me/rewards"))["streak"]["week"]

    assert [day["day"] for day in week if day["active"]] == ["2027-03-02", "2027-03-04"]


async def test_streak_badge_outlasts_streak(crew, clock):
    for _ in range(7):
        await open_app(crew)
        clock.advance_time(days=1)
    clock.advance_time(days=3)
    await open_app(crew)

    rewards = await crew.get_json(f"/users/{crew.id}/rewards")

    assert [badge["code"] for badge in rewards["badges"]] == ["streak_7"]


async def test_own_profile_shows_no_streak_after_a_missed_day(crew, clock):
    await open_app(crew)

    clock.advance_time(days=2)

    assert (await crew.get_json("/me"))["profile"]["streakDays"] == 0
