VESSEL = {"kind": "vessel", "name": "M/Y Halcyon Reach", "vesselType": "motor_yacht", "lengthMeters": 52}


async def test_owner_manages_new_organization(employer):
    await employer.post_json("/organizations", VESSEL)

    page = await employer.get_json("/me/organizations")

    assert [item["name"] for item in page["items"]] == ["M/Y Halcyon Reach"]


async def test_managed_list_excludes_organizations_of_other_users(employer, unrelated_user):
    await employer.post_json("/organizations", VESSEL)

    assert await unrelated_user.get_json("/me/organizations") == {"items": [], "nextCursor": None}


async def test_company_has_no_vessel_details(employer):
    company = await employer.post_json("/organizations", {**VESSEL, "kind": "company", "commercial": True})

    assert (company["vesselType"], company["lengthMeters"], company["commercial"]) == (None, None, False)
