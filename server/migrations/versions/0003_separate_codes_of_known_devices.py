"""separate codes of known devices"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "sign_in_code", sa.Column("is_known_device", sa.Boolean(), server_default="false", nullable=False)
    )
    op.drop_constraint(op.f("pk_sign_in_code"), "sign_in_code")
    op.create_primary_key(op.f("pk_sign_in_code"), "sign_in_code", ["recipient", "is_known_device"])


def downgrade() -> None:
    op.execute("DELETE FROM sign_in_code WHERE is_known_device")
    op.drop_constraint(op.f("pk_sign_in_code"), "sign_in_code")
    op.drop_column("sign_in_code", "is_known_device")
    op.create_primary_key(op.f("pk_sign_in_code"), "sign_in_code", ["recipient"])
