from tests.contracts.factories import create_completed_contract


async def test_completed_contract_has_timeline_of_every_transition(employer, crew):
    contract = await create_completed_contract(employer, crew)

    assert [(entry["state"], entry["actor"]) for entry in contract["timeline"]] == [
        ("proposed", "employer"),
        ("accepted", "crew"),
        ("funded", "employer"),
        ("in_progress", "system"),
        ("submitted", "crew"),
        ("completed", "employer"),
    ]
