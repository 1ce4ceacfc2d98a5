"""create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "bank_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_details", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_account")),
    )
    op.create_table(
        "bank_hold",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "EUR",
                "USD",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "AED",
                "ZAR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("pending", "succeeded", "failed", name="transferstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "expired",
                "wrong_amount",
                "insufficient_balance",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_hold")),
        sa.UniqueConstraint("reference", name=op.f("uq_bank_hold_reference")),
    )
    op.create_index(op.f("ix_bank_hold_created_at_id"), "bank_hold", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_bank_hold_reference"),
        "bank_hold",
        ["reference"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"reference": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_bank_hold_state_created_at_id"), "bank_hold", ["state", "created_at", "id"], unique=False
    )
    op.create_table(
        "dashboard_snapshot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("calculated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("figures", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dashboard_snapshot")),
    )
    op.create_table(
        "invariant_check",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contract_count", sa.Integer(), nullable=False),
        sa.Column("violating_contract_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invariant_check")),
    )
    op.create_table(
        "location",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("port_code", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location")),
        sa.UniqueConstraint("key", name=op.f("uq_location_key")),
    )
    op.create_table(
        "model_fit",
        sa.Column("fit_date", sa.Date(), nullable=False),
        sa.Column("weights", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("fitted_auc", sa.Double(), nullable=True),
        sa.Column("current_auc", sa.Double(), nullable=True),
        sa.Column("adopted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("fit_date", name=op.f("pk_model_fit")),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("recipient", name=op.f("pk_sign_in_code")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "mode", sa.Enum("crew", "employer", name="mode", native_enum=False, length=40), nullable=False
        ),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("email_notices", sa.Boolean(), nullable=False),
        sa.Column("referral_code", sa.Text(), nullable=True),
        sa.Column("referred_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["referred_by_id"], ["user_account.id"], name=op.f("fk_user_account_referred_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_user_account_phone")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_user_account_referral_code")),
    )
    op.create_index(
        op.f("ix_user_account_email"),
        "user_account",
        ["email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_user_account_inactive",
        "user_account",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL OR deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_user_account_phone"),
        "user_account",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_user_account_referred_by_id"), "user_account", ["referred_by_id"], unique=False)
    op.create_index(
        "ix_user_account_staff",
        "user_account",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_staff IS TRUE"),
    )
    op.create_index(
        "ix_user_account_suspended",
        "user_account",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["staff_id"], ["user_account.id"], name=op.f("fk_audit_entry_staff_id")),
        sa.ForeignKeyConstraint(["subject_id"], ["user_account.id"], name=op.f("fk_audit_entry_subject_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
    )
    op.create_index(op.f("ix_audit_entry_created_at_id"), "audit_entry", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_audit_entry_subject_id"), "audit_entry", ["subject_id"], unique=False)
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_auth_session_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "availability_range",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_availability_range_date_order")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_availability_range_user_id")),
        sa.PrimaryKeyConstraint("user_id", "start_date", name=op.f("pk_availability_range")),
    )
    op.create_table(
        "block",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_block_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["user_account.id"], name=op.f("fk_block_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["user_account.id"], name=op.f("fk_block_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_blocked_id"), "block", ["blocked_id"], unique=False)
    op.create_table(
        "celebration",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("badge_code", sa.Text(), nullable=True),
        sa.Column("level", sa.Integer(), nullable=True),
        sa.CheckConstraint("num_nonnulls(badge_code, level) = 1", name=op.f("ck_celebration_one_subject")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_celebration_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_celebration")),
    )
    op.create_index(op.f("ix_celebration_user_id"), "celebration", ["user_id"], unique=False)
    op.create_table(
        "community",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("member_count >= 0", name=op.f("ck_community_member_count_range")),
        sa.ForeignKeyConstraint(["creator_id"], ["user_account.id"], name=op.f("fk_community_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_community")),
        sa.UniqueConstraint("normalized_name", name=op.f("uq_community_normalized_name")),
    )
    op.create_index(op.f("ix_community_creator_id"), "community", ["creator_id"], unique=False)
    op.create_index(op.f("ix_community_member_count_id"), "community", ["member_count", "id"], unique=False)
    op.create_table(
        "connection",
        sa.Column("first_user_id", sa.Uuid(), nullable=False),
        sa.Column("second_user_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "accepted", name="connectionstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("first_user_id < second_user_id", name=op.f("ck_connection_user_order")),
        sa.CheckConstraint(
            "requester_id IN (first_user_id, second_user_id)", name=op.f("ck_connection_requester_in_pair")
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id"], ["user_account.id"], name=op.f("fk_connection_first_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"], ["user_account.id"], name=op.f("fk_connection_second_user_id")
        ),
        sa.PrimaryKeyConstraint("first_user_id", "second_user_id", name=op.f("pk_connection")),
    )
    op.create_index(
        op.f("ix_connection_first_user_id_state_second_user_id"),
        "connection",
        ["first_user_id", "state", "second_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_connection_second_user_id_state_first_user_id"),
        "connection",
        ["second_user_id", "state", "first_user_id"],
        unique=False,
    )
    op.create_table(
        "incoming_transfer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("bank_transaction_id", sa.Text(), nullable=False),
        sa.Column("hold_id", sa.Uuid(), nullable=True),
        sa.Column("funds_hold", sa.Boolean(), nullable=False),
        sa.Column("amount_minor", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "EUR",
                "USD",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "AED",
                "ZAR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("encrypted_sender", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["hold_id"], ["bank_hold.id"], name=op.f("fk_incoming_transfer_hold_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incoming_transfer")),
        sa.UniqueConstraint("bank_transaction_id", name=op.f("uq_incoming_transfer_bank_transaction_id")),
    )
    op.create_index(op.f("ix_incoming_transfer_hold_id"), "incoming_transfer", ["hold_id"], unique=False)
    op.create_index(
        "uq_incoming_transfer_funding",
        "incoming_transfer",
        ["hold_id"],
        unique=True,
        postgresql_where=sa.text("funds_hold"),
    )
    op.create_table(
        "job_alert",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("filters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("origin_id", sa.Integer(), nullable=True),
        sa.Column("radius_km", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["origin_id"], ["location.id"], name=op.f("fk_job_alert_origin_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_job_alert_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_alert")),
        sa.UniqueConstraint("user_id", "filters", name=op.f("uq_job_alert_user_id_filters")),
    )
    op.create_index(op.f("ix_job_alert_origin_id"), "job_alert", ["origin_id"], unique=False)
    op.create_index(op.f("ix_job_alert_roles"), "job_alert", ["roles"], unique=False, postgresql_using="gin")
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "subject",
            sa.Enum(
                "applicants",
                "community",
                "contract",
                "conversation",
                "credentials",
                "job",
                "moderation",
                "network",
                "organization",
                "payout_account",
                "post",
                "profile",
                "reviews",
                "rewards",
                "site",
                "urgent_job",
                "urgent_responses",
                name="notificationsubject",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("delivery_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_security_alert", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("delivery_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["user_account.id"], name=op.f("fk_notification_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_notification_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_notification_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_notification_actor_id"), "notification", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notification_delivery_due_at"),
        "notification",
        ["delivery_due_at"],
        unique=False,
        postgresql_where=sa.text("delivery_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notification_user_id_created_at_id"),
        "notification",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payout_account",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("last4", sa.Text(), nullable=False),
        sa.Column("is_iban", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_payout_account_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_payout_account")),
    )
    op.create_table(
        "presence",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_presence_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_presence")),
    )
    op.create_table(
        "shortlist_entry",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["crew_id"], ["user_account.id"], name=op.f("fk_shortlist_entry_crew_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["user_account.id"], name=op.f("fk_shortlist_entry_owner_id")),
        sa.PrimaryKeyConstraint("owner_id", "crew_id", name=op.f("pk_shortlist_entry")),
    )
    op.create_index(op.f("ix_shortlist_entry_crew_id"), "shortlist_entry", ["crew_id"], unique=False)
    op.create_table(
        "stored_file",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user_account.id"], name=op.f("fk_stored_file_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_file")),
    )
    op.create_index(op.f("ix_stored_file_owner_id"), "stored_file", ["owner_id"], unique=False)
    op.create_table(
        "user_badge",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_user_badge_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_badge")),
        sa.UniqueConstraint("user_id", "code", name=op.f("uq_user_badge_user_id_code")),
    )
    op.create_index(
        op.f("ix_user_badge_user_id_earned_at_id"), "user_badge", ["user_id", "earned_at", "id"], unique=False
    )
    op.create_table(
        "xp_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "job_complete",
                "review_5",
                "streak",
                "referral",
                "profile_complete",
                name="xpreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_xp_event_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_xp_event")),
        sa.UniqueConstraint("user_id", "reason", "source", name=op.f("uq_xp_event_user_id_reason_source")),
    )
    op.create_index(
        op.f("ix_xp_event_user_id_created_at_id"), "xp_event", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "credential",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("expiry", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "expired",
                name="credentialstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_note", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("replaces_id", sa.Uuid(), nullable=True),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("expiry_notice_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["file_id"], ["stored_file.id"], name=op.f("fk_credential_file_id")),
        sa.ForeignKeyConstraint(
            ["replaces_id"], ["credential.id"], name=op.f("fk_credential_replaces_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_credential_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credential")),
        sa.UniqueConstraint("replaces_id", name=op.f("uq_credential_replaces_id")),
    )
    op.create_index(op.f("ix_credential_file_id"), "credential", ["file_id"], unique=False)
    op.create_index(op.f("ix_credential_state_expiry"), "credential", ["state", "expiry"], unique=False)
    op.create_index(
        op.f("ix_credential_state_submitted_at_id"),
        "credential",
        ["state", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_credential_user_id"), "credential", ["user_id"], unique=False)
    op.create_table(
        "membership",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("community_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["community_id"], ["community.id"], name=op.f("fk_membership_community_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_membership_user_id")),
        sa.PrimaryKeyConstraint("user_id", "community_id", name=op.f("pk_membership")),
    )
    op.create_index(
        op.f("ix_membership_community_id_created_at_user_id"),
        "membership",
        ["community_id", "created_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "organization",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("vessel", "company", name="organizationkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "vessel_type",
            sa.Enum(
                "motor_yacht",
                "sailing_yacht",
                "catamaran",
                "explorer",
                "cruise_ship",
                "workboat",
                "other",
                name="vesseltype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("length_meters", sa.Integer(), nullable=True),
        sa.Column("flag", sa.Text(), nullable=False),
        sa.Column("commercial", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user_account.id"], name=op.f("fk_organization_owner_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["stored_file.id"], name=op.f("fk_organization_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organization")),
    )
    op.create_index(op.f("ix_organization_name_id"), "organization", ["name", "id"], unique=False)
    op.create_index(op.f("ix_organization_owner_id"), "organization", ["owner_id"], unique=False)
    op.create_index(op.f("ix_organization_photo_id"), "organization", ["photo_id"], unique=False)
    op.create_table(
        "outgoing_transfer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("incoming_transfer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("payout", "refund", "return", name="outgoingpurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "exported", "paid", "failed", name="outgoingstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "EUR",
                "USD",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "AED",
                "ZAR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("encrypted_recipient", sa.LargeBinary(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("export_id", sa.Uuid(), nullable=True),
        sa.Column("failure_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("exported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["incoming_transfer_id"],
            ["incoming_transfer.id"],
            name=op.f("fk_outgoing_transfer_incoming_transfer_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_transfer")),
    )
    op.create_index(op.f("ix_outgoing_transfer_export_id"), "outgoing_transfer", ["export_id"], unique=False)
    op.create_index(
        op.f("ix_outgoing_transfer_state_created_at_id"),
        "outgoing_transfer",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_outgoing_transfer_active",
        "outgoing_transfer",
        ["incoming_transfer_id"],
        unique=True,
        postgresql_where=sa.text("state <> 'failed'"),
    )
    op.create_table(
        "post",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("community_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user_account.id"], name=op.f("fk_post_author_id")),
        sa.ForeignKeyConstraint(["community_id"], ["community.id"], name=op.f("fk_post_community_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["stored_file.id"], name=op.f("fk_post_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_post_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_post_author_id_created_at_id"),
        "post",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("community_id IS NULL"),
    )
    op.create_index(
        op.f("ix_post_community_id_created_at_id"),
        "post",
        ["community_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("community_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_post_photo_id"), "post", ["photo_id"], unique=False)
    op.create_table(
        "profile",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("license_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("experience_years", sa.Integer(), nullable=True),
        sa.Column(
            "earlier_vessels", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("home_location_id", sa.Integer(), nullable=False),
        sa.Column("current_location_id", sa.Integer(), nullable=True),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("streak_days", sa.Integer(), nullable=False),
        sa.Column("last_active_date", sa.Date(), nullable=True),
        sa.Column("rating_tenths", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column(
            "search_location_id",
            sa.Integer(),
            sa.Computed("coalesce(current_location_id, home_location_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("search_licenses", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tag_mask", postgresql.BIT(length=192), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["current_location_id"], ["location.id"], name=op.f("fk_profile_current_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_location_id"], ["location.id"], name=op.f("fk_profile_home_location_id")
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["stored_file.id"], name=op.f("fk_profile_photo_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_profile_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profile")),
    )
    op.create_index(op.f("ix_profile_photo_id"), "profile", ["photo_id"], unique=False)
    op.create_index(
        "ix_profile_search_order",
        "profile",
        [
            "search_location_id",
            sa.literal_column("level DESC"),
            sa.literal_column("rating_tenths DESC"),
            "user_id",
        ],
        unique=False,
        postgresql_include=[
            "verified",
            "online",
            "experience_years",
            "tag_mask",
            "roles",
            "search_licenses",
            "search_text",
        ],
        postgresql_where=sa.text("NOT hidden"),
    )
    op.create_index(
        "ix_profile_search_order_tag_mask",
        "profile",
        [
            "search_location_id",
            sa.literal_column("level DESC"),
            sa.literal_column("rating_tenths DESC"),
            "user_id",
        ],
        unique=False,
        postgresql_include=["tag_mask"],
        postgresql_where=sa.text("NOT hidden"),
    )
    op.create_index(
        "ix_profile_search_tags",
        "profile",
        ["roles", "search_licenses"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_profile_search_text"),
        "profile",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "profile",
                "organization",
                "job",
                "community",
                "post",
                "comment",
                "review",
                "message",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "harassment",
                "discrimination",
                "impersonation",
                "inappropriate",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("content_text", sa.Text(), nullable=False),
        sa.Column("content_photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "dismissed",
                "content_removed",
                "user_suspended",
                name="reportstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["user_account.id"], name=op.f("fk_report_author_id")),
        sa.ForeignKeyConstraint(
            ["content_photo_id"],
            ["stored_file.id"],
            name=op.f("fk_report_content_photo_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["user_account.id"], name=op.f("fk_report_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(op.f("ix_report_author_id"), "report", ["author_id"], unique=False)
    op.create_index(op.f("ix_report_content_photo_id"), "report", ["content_photo_id"], unique=False)
    op.create_index(op.f("ix_report_reporter_id"), "report", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_report_state_created_at_id"), "report", ["state", "created_at", "id"], unique=False
    )
    op.create_index(
        "uq_report_open",
        "report",
        ["target_id", "target_type", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "session_socket",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["auth_session.id"], name=op.f("fk_session_socket_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_session_socket")),
    )
    op.create_index(op.f("ix_session_socket_session_id"), "session_socket", ["session_id"], unique=False)
    op.create_table(
        "comment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user_account.id"], name=op.f("fk_comment_author_id")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["post.id"], name=op.f("fk_comment_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comment")),
    )
    op.create_index(op.f("ix_comment_author_id"), "comment", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comment_post_id_created_at_id"), "comment", ["post_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "follow",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organization.id"], name=op.f("fk_follow_organization_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_follow_user_id")),
        sa.PrimaryKeyConstraint("user_id", "organization_id", name=op.f("pk_follow")),
    )
    op.create_index(op.f("ix_follow_organization_id"), "follow", ["organization_id"], unique=False)
    op.create_table(
        "job",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employer_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("organization_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "full_time", "part_time", "temp", "freelance", name="jobtype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("role_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("license_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_experience", sa.Integer(), nullable=False),
        sa.Column("location_id", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("rate_minor", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "EUR",
                "USD",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "AED",
                "ZAR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "rate_unit",
            sa.Enum("hour", "day", "month", "fixed", name="rateunit", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("employer_covers_fee", sa.Boolean(), nullable=False),
        sa.Column("positions", sa.Integer(), nullable=False),
        sa.Column("filled_positions", sa.Integer(), nullable=False),
        sa.Column("urgent", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("draft", "open", "filled", "closed", name="jobstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tag_mask", postgresql.BIT(length=192), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "filled_positions BETWEEN 0 AND positions", name=op.f("ck_job_filled_positions_range")
        ),
        sa.CheckConstraint("rate_minor > 0", name=op.f("ck_job_positive_rate")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_job_date_order")),
        sa.ForeignKeyConstraint(["employer_id"], ["user_account.id"], name=op.f("fk_job_employer_id")),
        sa.ForeignKeyConstraint(["location_id"], ["location.id"], name=op.f("fk_job_location_id")),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organization.id"], name=op.f("fk_job_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job")),
    )
    op.create_index(op.f("ix_job_employer_id"), "job", ["employer_id"], unique=False)
    op.create_index(
        op.f("ix_job_location_id_published_at_id"), "job", ["location_id", "published_at", "id"], unique=False
    )
    op.create_index(
        "ix_job_open_location",
        "job",
        ["location_id"],
        unique=False,
        postgresql_include=["id", "employer_id", "ends_at", "tag_mask", "role_tags", "license_tags"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_job_open_tag_mask",
        "job",
        ["location_id"],
        unique=False,
        postgresql_include=["id", "employer_id", "ends_at", "tag_mask"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_job_open_tags",
        "job",
        ["role_tags", "license_tags"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_job_organization_id_published_at_id"),
        "job",
        ["organization_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_job_search_text"),
        "job",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "uq_job_client_id",
        "job",
        ["employer_id", "client_id"],
        unique=True,
        postgresql_where=sa.text("client_id IS NOT NULL"),
    )
    op.create_table(
        "organization_manager",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organization.id"], name=op.f("fk_organization_manager_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_organization_manager_user_id")
        ),
        sa.PrimaryKeyConstraint("organization_id", "user_id", name=op.f("pk_organization_manager")),
    )
    op.create_index(
        op.f("ix_organization_manager_user_id"), "organization_manager", ["user_id"], unique=False
    )
    op.create_table(
        "post_like",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["post.id"], name=op.f("fk_post_like_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_post_like_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_like")),
    )
    op.create_index(op.f("ix_post_like_user_id"), "post_like", ["user_id"], unique=False)
    op.create_table(
        "site",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("rules", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organization.id"], name=op.f("fk_site_organization_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["user_account.id"], name=op.f("fk_site_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site")),
    )
    op.create_index(op.f("ix_site_owner_id"), "site", ["owner_id"], unique=False)
    op.create_table(
        "alert_queue_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_alert_queue_entry_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_queue_entry")),
        sa.UniqueConstraint("job_id", name=op.f("uq_alert_queue_entry_job_id")),
    )
    op.create_table(
        "application",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "applied",
                "offered",
                "declined",
                "withdrawn",
                name="applicationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["crew_id"], ["user_account.id"], name=op.f("fk_application_crew_id")),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], name=op.f("fk_application_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_application")),
        sa.UniqueConstraint("job_id", "crew_id", name=op.f("uq_application_job_id_crew_id")),
    )
    op.create_index(op.f("ix_application_crew_id"), "application", ["crew_id"], unique=False)
    op.create_table(
        "contract",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("employer_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("organization_id", sa.Uuid(), nullable=True),
        sa.Column("previous_contract_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("blocks_dates", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "countered",
                "declined",
                "accepted",
                "funded",
                "in_progress",
                "submitted",
                "completed",
                "disputed",
                "refunded",
                "cancelled",
                name="contractstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("offer_author_id", sa.Uuid(), nullable=False),
        sa.Column("holds_position", sa.Boolean(), nullable=False),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "withdrawn",
                "expired",
                "not_funded",
                "by_employer",
                "by_crew",
                name="cancelreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renewal_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("funded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("rate_minor", sa.Integer(), nullable=False),
        sa.Column(
            "rate_unit",
            sa.Enum("hour", "day", "month", "fixed", name="rateunit", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "EUR",
                "USD",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "AED",
                "ZAR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("employer_covers_fee", sa.Boolean(), nullable=False),
        sa.Column("amount_minor", sa.Integer(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_contract_positive_amount")),
        sa.CheckConstraint("employer_id <> crew_id", name=op.f("ck_contract_distinct_parties")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_contract_date_order")),
        sa.ForeignKeyConstraint(["crew_id"], ["user_account.id"], name=op.f("fk_contract_crew_id")),
        sa.ForeignKeyConstraint(["employer_id"], ["user_account.id"], name=op.f("fk_contract_employer_id")),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], name=op.f("fk_contract_job_id")),
        sa.ForeignKeyConstraint(
            ["offer_author_id"], ["user_account.id"], name=op.f("fk_contract_offer_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organization.id"], name=op.f("fk_contract_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["previous_contract_id"], ["contract.id"], name=op.f("fk_contract_previous_contract_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract")),
        sa.UniqueConstraint(
            "employer_id", "crew_id", "client_id", name=op.f("uq_contract_employer_id_crew_id_client_id")
        ),
    )
    op.create_index(op.f("ix_contract_crew_id"), "contract", ["crew_id"], unique=False)
    op.create_index(op.f("ix_contract_deadline_at"), "contract", ["deadline_at"], unique=False)
    op.create_index(op.f("ix_contract_job_id"), "contract", ["job_id"], unique=False)
    op.create_index(op.f("ix_contract_organization_id"), "contract", ["organization_id"], unique=False)
    op.create_index(
        op.f("ix_contract_previous_contract_id"), "contract", ["previous_contract_id"], unique=False
    )
    op.create_index(op.f("ix_contract_reminder_at"), "contract", ["reminder_at"], unique=False)
    op.create_index(
        op.f("ix_contract_renewal_reminder_at"), "contract", ["renewal_reminder_at"], unique=False
    )
    op.create_index(
        "uq_contract_open_offer",
        "contract",
        ["job_id", "crew_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('proposed', 'countered')"),
    )
    op.create_table(
        "daywork_invitation",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["crew_id"], ["user_account.id"], name=op.f("fk_daywork_invitation_crew_id")),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_daywork_invitation_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", "crew_id", name=op.f("pk_daywork_invitation")),
    )
    op.create_index(
        op.f("ix_daywork_invitation_created_at"),
        "daywork_invitation",
        ["created_at"],
        unique=False,
        postgresql_include=["crew_id"],
    )
    op.create_index(op.f("ix_daywork_invitation_crew_id"), "daywork_invitation", ["crew_id"], unique=False)
    op.create_table(
        "saved_job",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], name=op.f("fk_saved_job_job_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_saved_job_user_id")),
        sa.PrimaryKeyConstraint("user_id", "job_id", name=op.f("pk_saved_job")),
    )
    op.create_index(op.f("ix_saved_job_job_id"), "saved_job", ["job_id"], unique=False)
    op.create_table(
        "site_operator",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["site.id"], name=op.f("fk_site_operator_site_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_site_operator_user_id")),
        sa.PrimaryKeyConstraint("site_id", "user_id", name=op.f("pk_site_operator")),
    )
    op.create_index(op.f("ix_site_operator_user_id"), "site_operator", ["user_id"], unique=False)
    op.create_table(
        "visitor",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column("service", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("last_role", sa.Text(), nullable=True),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["site_id"], ["site.id"], name=op.f("fk_visitor_site_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_visitor_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visitor")),
        sa.UniqueConstraint("user_id", "site_id", name=op.f("uq_visitor_user_id_site_id")),
    )
    op.create_index(
        op.f("ix_visitor_search_text"),
        "visitor",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_visitor_site_id_company"), "visitor", ["site_id", "company"], unique=False)
    op.create_index(op.f("ix_visitor_site_id_service"), "visitor", ["site_id", "service"], unique=False)
    op.create_index(
        op.f("ix_visitor_site_id_sort_name_id"), "visitor", ["site_id", "sort_name", "id"], unique=False
    )
    op.create_table(
        "check_in",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("visitor_id", sa.Uuid(), nullable=False),
        sa.Column("visitor_name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("rules", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("rules_acknowledged", sa.Boolean(), nullable=False),
        sa.Column("in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("out_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "rules_acknowledged OR cardinality(rules) = 0", name=op.f("ck_check_in_rules_acknowledged")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["site.id"], name=op.f("fk_check_in_site_id")),
        sa.ForeignKeyConstraint(["visitor_id"], ["visitor.id"], name=op.f("fk_check_in_visitor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_in")),
    )
    op.create_index(
        op.f("ix_check_in_site_id_in_at_id"), "check_in", ["site_id", "in_at", "id"], unique=False
    )
    op.create_index(
        "uq_check_in_open",
        "check_in",
        ["site_id", "visitor_id"],
        unique=True,
        postgresql_where=sa.text("out_at IS NULL"),
    )
    op.create_table(
        "contract_event",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "propose",
                "counter",
                "accept",
                "decline",
                "withdraw",
                "expire",
                "fund",
                "cancel",
                "start",
                "submit",
                "confirm",
                "dispute",
                "release",
                "refund",
                name="contractaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor",
            sa.Enum("employer", "crew", "staff", "system", name="actor", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "countered",
                "declined",
                "accepted",
                "funded",
                "in_progress",
                "submitted",
                "completed",
                "disputed",
                "refunded",
                "cancelled",
                name="contractstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["contract_id"], ["contract.id"], name=op.f("fk_contract_event_contract_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_event")),
    )
    op.create_index(op.f("ix_contract_event_contract_id"), "contract_event", ["contract_id"], unique=False)
    op.create_table(
        "conversation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_user_id", sa.Uuid(), nullable=False),
        sa.Column("second_user_id", sa.Uuid(), nullable=False),
        sa.Column("first_read_sequence", sa.Integer(), nullable=False),
        sa.Column("second_read_sequence", sa.Integer(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("first_user_id < second_user_id", name=op.f("ck_conversation_user_order")),
        sa.ForeignKeyConstraint(["contract_id"], ["contract.id"], name=op.f("fk_conversation_contract_id")),
        sa.ForeignKeyConstraint(
            ["first_user_id"], ["user_account.id"], name=op.f("fk_conversation_first_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"], ["user_account.id"], name=op.f("fk_conversation_second_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation")),
        sa.UniqueConstraint(
            "first_user_id", "second_user_id", name=op.f("uq_conversation_first_user_id_second_user_id")
        ),
    )
    op.create_index(op.f("ix_conversation_second_user_id"), "conversation", ["second_user_id"], unique=False)
    op.create_table(
        "dispute",
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column(
            "cause",
            sa.Enum(
                "by_employer",
                "by_crew",
                "abandoned",
                "suspension",
                name="disputecause",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["contract_id"], ["contract.id"], name=op.f("fk_dispute_contract_id")),
        sa.PrimaryKeyConstraint("contract_id", name=op.f("pk_dispute")),
    )
    op.create_index(
        op.f("ix_dispute_opened_at_contract_id"), "dispute", ["opened_at", "contract_id"], unique=False
    )
    op.create_table(
        "escrow_transaction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("hold", "release", "refund", "fee", name="transactionkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("pending", "succeeded", "failed", name="transferstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "EUR",
                "USD",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "AED",
                "ZAR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("instructions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("timed_out", sa.Boolean(), nullable=False),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "expired",
                "wrong_amount",
                "insufficient_balance",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("polled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_minor >= 0", name=op.f("ck_escrow_transaction_amount_not_negative")),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contract.id"], name=op.f("fk_escrow_transaction_contract_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_escrow_transaction")),
    )
    op.create_index(
        op.f("ix_escrow_transaction_contract_id"), "escrow_transaction", ["contract_id"], unique=False
    )
    op.create_index(
        op.f("ix_escrow_transaction_retry_at"),
        "escrow_transaction",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_escrow_transaction_state_id"), "escrow_transaction", ["state", "id"], unique=False
    )
    op.create_index(
        "uq_escrow_transaction_fee",
        "escrow_transaction",
        ["contract_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'fee' AND state <> 'failed'"),
    )
    op.create_index(
        "uq_escrow_transaction_hold",
        "escrow_transaction",
        ["contract_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'hold' AND state <> 'failed'"),
    )
    op.create_index(
        "uq_escrow_transaction_settlement",
        "escrow_transaction",
        ["contract_id"],
        unique=True,
        postgresql_where=sa.text("kind IN ('release', 'refund') AND state <> 'failed'"),
    )
    op.create_table(
        "feature_snapshot",
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("features", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["application.id"],
            name=op.f("fk_feature_snapshot_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("application_id", name=op.f("pk_feature_snapshot")),
    )
    op.create_index(op.f("ix_feature_snapshot_created_at"), "feature_snapshot", ["created_at"], unique=False)
    op.create_table(
        "offer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("rate_minor", sa.Integer(), nullable=False),
        sa.Column(
            "rate_unit",
            sa.Enum("hour", "day", "month", "fixed", name="rateunit", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "EUR",
                "USD",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "AED",
                "ZAR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("employer_covers_fee", sa.Boolean(), nullable=False),
        sa.Column("amount_minor", sa.Integer(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user_account.id"], name=op.f("fk_offer_author_id")),
        sa.ForeignKeyConstraint(["contract_id"], ["contract.id"], name=op.f("fk_offer_contract_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer")),
        sa.UniqueConstraint("contract_id", "version", name=op.f("uq_offer_contract_id_version")),
    )
    op.create_table(
        "review",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("author_id <> subject_id", name=op.f("ck_review_distinct_users")),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_review_stars_range")),
        sa.ForeignKeyConstraint(["author_id"], ["user_account.id"], name=op.f("fk_review_author_id")),
        sa.ForeignKeyConstraint(["contract_id"], ["contract.id"], name=op.f("fk_review_contract_id")),
        sa.ForeignKeyConstraint(["subject_id"], ["user_account.id"], name=op.f("fk_review_subject_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review")),
        sa.UniqueConstraint("contract_id", "author_id", name=op.f("uq_review_contract_id_author_id")),
    )
    op.create_index(op.f("ix_review_author_id"), "review", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_review_subject_id_created_at_id"), "review", ["subject_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "shown_review_prompt",
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contract.id"], name=op.f("fk_shown_review_prompt_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_shown_review_prompt_user_id")
        ),
        sa.PrimaryKeyConstraint("contract_id", "user_id", name=op.f("pk_shown_review_prompt")),
    )
    op.create_index(op.f("ix_shown_review_prompt_user_id"), "shown_review_prompt", ["user_id"], unique=False)
    op.create_table(
        "visitor_document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visitor_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("expiry", sa.Date(), nullable=True),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["visitor_id"], ["visitor.id"], name=op.f("fk_visitor_document_visitor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visitor_document")),
    )
    op.create_index(op.f("ix_visitor_document_visitor_id"), "visitor_document", ["visitor_id"], unique=False)
    op.create_table(
        "dispute_statement",
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["user_account.id"], name=op.f("fk_dispute_statement_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["dispute.contract_id"], name=op.f("fk_dispute_statement_contract_id")
        ),
        sa.PrimaryKeyConstraint("contract_id", "author_id", name=op.f("pk_dispute_statement")),
    )
    op.create_index(op.f("ix_dispute_statement_author_id"), "dispute_statement", ["author_id"], unique=False)
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("text", "offer", "system", name="messagekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("offer_version", sa.Integer(), nullable=True),
        sa.Column("system_code", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["contract_id"], ["contract.id"], name=op.f("fk_message_contract_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_message_conversation_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["user_account.id"], name=op.f("fk_message_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint("conversation_id", "sequence", name=op.f("uq_message_conversation_id_sequence")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_message_sender_id_client_id")),
    )


def downgrade() -> None:
    op.drop_table("message")
    op.drop_index(op.f("ix_dispute_statement_author_id"), table_name="dispute_statement")
    op.drop_table("dispute_statement")
    op.drop_index(op.f("ix_visitor_document_visitor_id"), table_name="visitor_document")
    op.drop_table("visitor_document")
    op.drop_index(op.f("ix_shown_review_prompt_user_id"), table_name="shown_review_prompt")
    op.drop_table("shown_review_prompt")
    op.drop_index(op.f("ix_review_subject_id_created_at_id"), table_name="review")
    op.drop_index(op.f("ix_review_author_id"), table_name="review")
    op.drop_table("review")
    op.drop_table("offer")
    op.drop_index(op.f("ix_feature_snapshot_created_at"), table_name="feature_snapshot")
    op.drop_table("feature_snapshot")
    op.drop_index(
        "uq_escrow_transaction_settlement",
        table_name="escrow_transaction",
        postgresql_where=sa.text("kind IN ('release', 'refund') AND state <> 'failed'"),
    )
    op.drop_index(
        "uq_escrow_transaction_hold",
        table_name="escrow_transaction",
        postgresql_where=sa.text("kind = 'hold' AND state <> 'failed'"),
    )
    op.drop_index(
        "uq_escrow_transaction_fee",
        table_name="escrow_transaction",
        postgresql_where=sa.text("kind = 'fee' AND state <> 'failed'"),
    )
    op.drop_index(op.f("ix_escrow_transaction_state_id"), table_name="escrow_transaction")
    op.drop_index(
        op.f("ix_escrow_transaction_retry_at"),
        table_name="escrow_transaction",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_escrow_transaction_contract_id"), table_name="escrow_transaction")
    op.drop_table("escrow_transaction")
    op.drop_index(op.f("ix_dispute_opened_at_contract_id"), table_name="dispute")
    op.drop_table("dispute")
    op.drop_index(op.f("ix_conversation_second_user_id"), table_name="conversation")
    op.drop_table("conversation")
    op.drop_index(op.f("ix_contract_event_contract_id"), table_name="contract_event")
    op.drop_table("contract_event")
    op.drop_index("uq_check_in_open", table_name="check_in", postgresql_where=sa.text("out_at IS NULL"))
    op.drop_index(op.f("ix_check_in_site_id_in_at_id"), table_name="check_in")
    op.drop_table("check_in")
    op.drop_index(op.f("ix_visitor_site_id_sort_name_id"), table_name="visitor")
    op.drop_index(op.f("ix_visitor_site_id_service"), table_name="visitor")
    op.drop_index(op.f("ix_visitor_site_id_company"), table_name="visitor")
    op.drop_index(
        op.f("ix_visitor_search_text"),
        table_name="visitor",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("visitor")
    op.drop_index(op.f("ix_site_operator_user_id"), table_name="site_operator")
    op.drop_table("site_operator")
    op.drop_index(op.f("ix_saved_job_job_id"), table_name="saved_job")
    op.drop_table("saved_job")
    op.drop_index(op.f("ix_daywork_invitation_crew_id"), table_name="daywork_invitation")
    op.drop_index(
        op.f("ix_daywork_invitation_created_at"),
        table_name="daywork_invitation",
        postgresql_include=["crew_id"],
    )
    op.drop_table("daywork_invitation")
    op.drop_index(
        "uq_contract_open_offer",
        table_name="contract",
        postgresql_where=sa.text("state IN ('proposed', 'countered')"),
    )
    op.drop_index(op.f("ix_contract_renewal_reminder_at"), table_name="contract")
    op.drop_index(op.f("ix_contract_reminder_at"), table_name="contract")
    op.drop_index(op.f("ix_contract_previous_contract_id"), table_name="contract")
    op.drop_index(op.f("ix_contract_organization_id"), table_name="contract")
    op.drop_index(op.f("ix_contract_job_id"), table_name="contract")
    op.drop_index(op.f("ix_contract_deadline_at"), table_name="contract")
    op.drop_index(op.f("ix_contract_crew_id"), table_name="contract")
    op.drop_table("contract")
    op.drop_index(op.f("ix_application_crew_id"), table_name="application")
    op.drop_table("application")
    op.drop_table("alert_queue_entry")
    op.drop_index(op.f("ix_site_owner_id"), table_name="site")
    op.drop_table("site")
    op.drop_index(op.f("ix_post_like_user_id"), table_name="post_like")
    op.drop_table("post_like")
    op.drop_index(op.f("ix_organization_manager_user_id"), table_name="organization_manager")
    op.drop_table("organization_manager")
    op.drop_index("uq_job_client_id", table_name="job", postgresql_where=sa.text("client_id IS NOT NULL"))
    op.drop_index(
        op.f("ix_job_search_text"),
        table_name="job",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_job_organization_id_published_at_id"), table_name="job")
    op.drop_index(
        "ix_job_open_tags",
        table_name="job",
        postgresql_using="gin",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(
        "ix_job_open_tag_mask",
        table_name="job",
        postgresql_include=["id", "employer_id", "ends_at", "tag_mask"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(
        "ix_job_open_location",
        table_name="job",
        postgresql_include=["id", "employer_id", "ends_at", "tag_mask", "role_tags", "license_tags"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(op.f("ix_job_location_id_published_at_id"), table_name="job")
    op.drop_index(op.f("ix_job_employer_id"), table_name="job")
    op.drop_table("job")
    op.drop_index(op.f("ix_follow_organization_id"), table_name="follow")
    op.drop_table("follow")
    op.drop_index(op.f("ix_comment_post_id_created_at_id"), table_name="comment")
    op.drop_index(op.f("ix_comment_author_id"), table_name="comment")
    op.drop_table("comment")
    op.drop_index(op.f("ix_session_socket_session_id"), table_name="session_socket")
    op.drop_table("session_socket")
    op.drop_index("uq_report_open", table_name="report", postgresql_where=sa.text("state = 'open'"))
    op.drop_index(op.f("ix_report_state_created_at_id"), table_name="report")
    op.drop_index(op.f("ix_report_reporter_id"), table_name="report")
    op.drop_index(op.f("ix_report_content_photo_id"), table_name="report")
    op.drop_index(op.f("ix_report_author_id"), table_name="report")
    op.drop_table("report")
    op.drop_index(
        op.f("ix_profile_search_text"),
        table_name="profile",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index("ix_profile_search_tags", table_name="profile", postgresql_using="gin")
    op.drop_index(
        "ix_profile_search_order_tag_mask",
        table_name="profile",
        postgresql_include=["tag_mask"],
        postgresql_where=sa.text("NOT hidden"),
    )
    op.drop_index(
        "ix_profile_search_order",
        table_name="profile",
        postgresql_include=[
            "verified",
            "online",
            "experience_years",
            "tag_mask",
            "roles",
            "search_licenses",
            "search_text",
        ],
        postgresql_where=sa.text("NOT hidden"),
    )
    op.drop_index(op.f("ix_profile_photo_id"), table_name="profile")
    op.drop_table("profile")
    op.drop_index(op.f("ix_post_photo_id"), table_name="post")
    op.drop_index(
        op.f("ix_post_community_id_created_at_id"),
        table_name="post",
        postgresql_where=sa.text("community_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_post_author_id_created_at_id"),
        table_name="post",
        postgresql_where=sa.text("community_id IS NULL"),
    )
    op.drop_table("post")
    op.drop_index(
        "uq_outgoing_transfer_active",
        table_name="outgoing_transfer",
        postgresql_where=sa.text("state <> 'failed'"),
    )
    op.drop_index(op.f("ix_outgoing_transfer_state_created_at_id"), table_name="outgoing_transfer")
    op.drop_index(op.f("ix_outgoing_transfer_export_id"), table_name="outgoing_transfer")
    op.drop_table("outgoing_transfer")
    op.drop_index(op.f("ix_organization_photo_id"), table_name="organization")
    op.drop_index(op.f("ix_organization_owner_id"), table_name="organization")
    op.drop_index(op.f("ix_organization_name_id"), table_name="organization")
    op.drop_table("organization")
    op.drop_index(op.f("ix_membership_community_id_created_at_user_id"), table_name="membership")
    op.drop_table("membership")
    op.drop_index(op.f("ix_credential_user_id"), table_name="credential")
    op.drop_index(op.f("ix_credential_state_submitted_at_id"), table_name="credential")
    op.drop_index(op.f("ix_credential_state_expiry"), table_name="credential")
    op.drop_index(op.f("ix_credential_file_id"), table_name="credential")
    op.drop_table("credential")
    op.drop_index(op.f("ix_xp_event_user_id_created_at_id"), table_name="xp_event")
    op.drop_table("xp_event")
    op.drop_index(op.f("ix_user_badge_user_id_earned_at_id"), table_name="user_badge")
    op.drop_table("user_badge")
    op.drop_index(op.f("ix_stored_file_owner_id"), table_name="stored_file")
    op.drop_table("stored_file")
    op.drop_index(op.f("ix_shortlist_entry_crew_id"), table_name="shortlist_entry")
    op.drop_table("shortlist_entry")
    op.drop_table("presence")
    op.drop_table("payout_account")
    op.drop_index(op.f("ix_notification_user_id_created_at_id"), table_name="notification")
    op.drop_index(
        "ix_notification_unread", table_name="notification", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(
        op.f("ix_notification_delivery_due_at"),
        table_name="notification",
        postgresql_where=sa.text("delivery_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notification_actor_id"), table_name="notification")
    op.drop_table("notification")
    op.drop_index(op.f("ix_job_alert_roles"), table_name="job_alert", postgresql_using="gin")
    op.drop_index(op.f("ix_job_alert_origin_id"), table_name="job_alert")
    op.drop_table("job_alert")
    op.drop_index(
        "uq_incoming_transfer_funding", table_name="incoming_transfer", postgresql_where=sa.text("funds_hold")
    )
    op.drop_index(op.f("ix_incoming_transfer_hold_id"), table_name="incoming_transfer")
    op.drop_table("incoming_transfer")
    op.drop_index(op.f("ix_connection_second_user_id_state_first_user_id"), table_name="connection")
    op.drop_index(op.f("ix_connection_first_user_id_state_second_user_id"), table_name="connection")
    op.drop_table("connection")
    op.drop_index(op.f("ix_community_member_count_id"), table_name="community")
    op.drop_index(op.f("ix_community_creator_id"), table_name="community")
    op.drop_table("community")
    op.drop_index(op.f("ix_celebration_user_id"), table_name="celebration")
    op.drop_table("celebration")
    op.drop_index(op.f("ix_block_blocked_id"), table_name="block")
    op.drop_table("block")
    op.drop_table("availability_range")
    op.drop_index(op.f("ix_auth_session_user_id"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_index(op.f("ix_audit_entry_subject_id"), table_name="audit_entry")
    op.drop_index(op.f("ix_audit_entry_created_at_id"), table_name="audit_entry")
    op.drop_table("audit_entry")
    op.drop_index(
        "ix_user_account_suspended",
        table_name="user_account",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_user_account_staff", table_name="user_account", postgresql_where=sa.text("is_staff IS TRUE")
    )
    op.drop_index(op.f("ix_user_account_referred_by_id"), table_name="user_account")
    op.drop_index(
        op.f("ix_user_account_phone"),
        table_name="user_account",
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_user_account_inactive",
        table_name="user_account",
        postgresql_where=sa.text("suspended_at IS NOT NULL OR deleted_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_user_account_email"),
        table_name="user_account",
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.drop_table("user_account")
    op.drop_table("sign_in_code")
    op.drop_table("model_fit")
    op.drop_table("location")
    op.drop_table("invariant_check")
    op.drop_table("dashboard_snapshot")
    op.drop_index(op.f("ix_bank_hold_state_created_at_id"), table_name="bank_hold")
    op.drop_index(
        op.f("ix_bank_hold_reference"),
        table_name="bank_hold",
        postgresql_using="gin",
        postgresql_ops={"reference": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_bank_hold_created_at_id"), table_name="bank_hold")
    op.drop_table("bank_hold")
    op.drop_table("bank_account")
