from fairlead.account.user_references import USER_REFERENCE_POLICIES
from fairlead.schema import load_metadata


def test_every_column_that_references_a_user_has_an_export_and_erasure_policy():
    referencing_column_names = {
        f"{table.name}.{foreign_key.parent.name}"
        for table in load_metadata().tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname in ("user_account.id", "profile.user_id")
    }

    assert {policy.column_name for policy in USER_REFERENCE_POLICIES} == referencing_column_names
