from functools import partial

from tests.access.expectation import Expectation
from tests.banking.factories import SENDER

StaffOnly = partial(Expectation, unrelated_status=403, actor="staff")

NOTE = {"note": "Checked"}
DISPUTED = {"contract_id": "disputed_contract_id"}
PENDING = {"credential_id": "pending_credential_id"}
RETRY = {"transfer_id": "retry_transfer_id"}
STATEMENT_LINE = {"bankTransactionId": "FP-1"}
CREDIT = STATEMENT_LINE | {"amountMinor": 100000, "currency": "EUR", "sender": SENDER}

EXPECTATIONS = [
    # disputes
    StaffOnly("list_disputes"),
    StaffOnly("get_dispute_case", aliases=DISPUTED),
    StaffOnly("list_dispute_messages", aliases=DISPUTED),
    StaffOnly("resolve_dispute", aliases=DISPUTED, body=NOTE | {"resolution": "refund"}),
    # payments
    StaffOnly("count_payments"),
    StaffOnly("list_holds"),
    StaffOnly("list_failed_settlements"),
    StaffOnly("record_incoming_transfer", body=CREDIT | {"holdId": "{hold_id}"}),
    StaffOnly("list_outgoing_transfers", query={"state": "queued"}),
    StaffOnly("mark_transfer_paid", body=STATEMENT_LINE),
    StaffOnly(
        "mark_transfer_returned", aliases={"transfer_id": "paid_transfer_id"}, body=STATEMENT_LINE | NOTE
    ),
    StaffOnly("approve_transfer_retry", aliases=RETRY),
    StaffOnly("mark_previous_attempt_paid", aliases=RETRY, body=STATEMENT_LINE),
    StaffOnly("mark_transfer_failed", body=NOTE),
    StaffOnly("correct_recipient", aliases={"transfer_id": "queued_transfer_id"}, body=SENDER),
    StaffOnly("export_transfers", body={"transferIds": ["{queued_transfer_id}"]}),
    StaffOnly("download_transfer_export", body=NOTE),
    # credentials
    StaffOnly("list_credential_queue"),
    StaffOnly("download_file_for_review", aliases=PENDING),
    StaffOnly("approve_credential", aliases=PENDING, body={"version": 1, "type": "eng1", "expiry": None}),
    StaffOnly("reject_credential", aliases=PENDING, body=NOTE | {"version": 1}),
    # reports, users
    StaffOnly("list_reports"),
    StaffOnly("download_reported_photo"),
    StaffOnly("resolve_report", body=NOTE | {"action": "dismiss"}),
    StaffOnly("list_accounts"),
    StaffOnly("get_account_detail"),
    StaffOnly("update_suspension", body=NOTE | {"suspended": True}),
    # overviews
    StaffOnly("get_dashboard"),
    StaffOnly("refresh_dashboard"),
    StaffOnly("list_audit_entries"),
    StaffOnly("get_queue_counts"),
]
