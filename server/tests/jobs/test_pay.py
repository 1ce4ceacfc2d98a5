from tests.jobs.factories import create_job, create_vessel


async def test_day_rate_is_quoted_for_all_days_after_fee(employer):
    job = await create_job(employer)

    assert (job["dayCount"], job["totalQuote"]) == (
        5,
        {"payMinor": 90000, "amountMinor": 90000, "payoutMinor": 81000},
    )


async def test_part_time_job_has_no_total(employer):
    job = await create_job(employer, type="part_time")

    assert (job["dayCount"], job["totalQuote"]) == (None, None)


async def test_commercial_vessel_always_covers_fee(employer):
    vessel = await create_vessel(employer, commercial=True)

    job = await create_job(employer, organizationId=vessel["id"], employerCoversFee=False)

    assert job["rateQuote"] == {"payMinor": 18000, "amountMinor": 20000, "payoutMinor": 18000}


async def test_quote_deducts_fee_from_rate(employer):
    quote = await employer.get_json("/job-quote", rateMinor=35000)

    assert quote == {"payMinor": 35000, "amountMinor": 35000, "payoutMinor": 31500}
