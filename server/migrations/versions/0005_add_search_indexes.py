"""add search indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_profile_search_order_many_roles",
        "profile",
        ["search_location_id", sa.text("level DESC"), sa.text("rating_tenths DESC"), "user_id"],
        postgresql_include=[
            "verified",
            "online",
            "experience_years",
            "tag_mask",
            "roles",
            "search_licenses",
            "search_text",
        ],
        postgresql_where=sa.text("NOT hidden AND cardinality(roles) >= 3"),
    )
    op.create_index(
        "ix_contract_booked_dates",
        "contract",
        ["crew_id", "start_date", "end_date"],
        postgresql_where=sa.text("state IN ('accepted', 'funded', 'in_progress') AND blocks_dates"),
    )
    op.create_index(
        "ix_availability_range_end_date_start_date_user_id",
        "availability_range",
        ["end_date", "start_date", "user_id"],
    )


def downgrade() -> None:
    op.drop_index("ix_availability_range_end_date_start_date_user_id")
    op.drop_index("ix_contract_booked_dates")
    op.drop_index("ix_profile_search_order_many_roles")
