"""review transfer retries, record statement evidence, and name staff"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

TABLE_NAME = "outgoing_transfer"


def add_reference_column(column_name: str, target: str, *, ondelete: str | None = None) -> None:
    foreign_key = sa.ForeignKey(target, name=op.f(f"fk_{TABLE_NAME}_{column_name}"), ondelete=ondelete)
    op.add_column(TABLE_NAME, sa.Column(column_name, sa.Uuid(), foreign_key))


def upgrade() -> None:
    op.add_column("user_account", sa.Column("staff_name", sa.Text()))

    op.add_column(TABLE_NAME, sa.Column("bank_transaction_id", sa.Text()))
    add_reference_column("previous_attempt_id", "outgoing_transfer.id")
    add_reference_column("return_credit_id", "incoming_transfer.id", ondelete="SET NULL")
    add_reference_column("failed_by_id", "user_account.id")
    op.create_unique_constraint(
        op.f("uq_outgoing_transfer_bank_transaction_id"), TABLE_NAME, ["bank_transaction_id"]
    )
    op.create_index(op.f("ix_outgoing_transfer_failed_by_id"), TABLE_NAME, ["failed_by_id"])
    op.create_index(op.f("ix_outgoing_transfer_incoming_transfer_id"), TABLE_NAME, ["incoming_transfer_id"])
    op.create_index(
        op.f("ix_outgoing_transfer_reference"),
        TABLE_NAME,
        ["reference"],
        postgresql_using="gin",
        postgresql_ops={"reference": "gin_trgm_ops"},
    )
    # Retries that are already queued need the review too.
    op.execute(
        """
        UPDATE outgoing_transfer AS retry SET state = 'in_review', previous_attempt_id = failed.id
        FROM (
            SELECT DISTINCT ON (incoming_transfer_id) id, incoming_transfer_id
            FROM outgoing_transfer WHERE state = 'failed' ORDER BY incoming_transfer_id, id DESC
        ) AS failed
        WHERE retry.state = 'queued' AND retry.incoming_transfer_id = failed.incoming_transfer_id
        """
    )


def downgrade() -> None:
    op.execute("UPDATE outgoing_transfer SET state = 'queued' WHERE state = 'in_review'")
    op.execute("UPDATE escrow_transaction SET failure_reason = 'declined' WHERE failure_reason = 'returned'")
    op.execute("UPDATE escrow_transaction SET failure_reason = 'expired' WHERE failure_reason = 'cancelled'")
    op.drop_index(op.f("ix_outgoing_transfer_reference"), TABLE_NAME)
    op.drop_index(op.f("ix_outgoing_transfer_incoming_transfer_id"), TABLE_NAME)
    for column_name in ("failed_by_id", "return_credit_id", "previous_attempt_id", "bank_transaction_id"):
        op.drop_column(TABLE_NAME, column_name)
    op.drop_column("user_account", "staff_name")
