"""keep one code per recipient"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.drop_constraint(op.f("pk_sign_in_code"), "sign_in_code")
    op.execute(
        """
        DELETE FROM sign_in_code AS earlier USING sign_in_code AS later
        WHERE earlier.recipient = later.recipient
            AND (earlier.expires_at, earlier.is_known_device) < (later.expires_at, later.is_known_device)
        """
    )
    op.create_primary_key(op.f("pk_sign_in_code"), "sign_in_code", ["recipient"])


def downgrade() -> None:
    op.drop_constraint(op.f("pk_sign_in_code"), "sign_in_code")
    op.create_primary_key(op.f("pk_sign_in_code"), "sign_in_code", ["recipient", "is_known_device"])
