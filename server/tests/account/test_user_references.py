from sqlalchemy import UniqueConstraint

from fairlead.account.user_references import USER_REFERENCE_POLICIES, Erasure, get_column
from fairlead.schema import load_metadata


def test_every_column_that_references_a_user_has_an_export_and_erasure_policy():
    referencing_column_names = {
        f"{table.name}.{foreign_key.parent.name}"
        for table in load_metadata().tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname in ("user_account.id", "profile.user_id")
    }

    assert {policy.column_name for policy in USER_REFERENCE_POLICIES} == referencing_column_names


def is_first_column_of_an_index(column):
    table = column.table
    unique_constraints = [entry for entry in table.constraints if isinstance(entry, UniqueConstraint)]
    return any(
        index.columns[0] is column for index in [table.primary_key, *table.indexes, *unique_constraints]
    )


def test_export_and_deletion_find_rows_through_indexes():
    searched_names = [
        policy.column_name
        for policy in USER_REFERENCE_POLICIES
        if policy.is_exported or policy.erasure is not Erasure.KEEP
    ]

    assert [name for name in searched_names if not is_first_column_of_an_index(get_column(name))] == []
