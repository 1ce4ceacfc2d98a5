from tests.access.expectation import Expectation
from tests.contracts.factories import build_terms
from tests.escrow.factories import IBAN_DETAILS

ACCEPTED = {"contract_id": "accepted_contract_id"}
STARTED = {"contract_id": "started_contract_id"}
SUBMITTED = {"contract_id": "submitted_contract_id"}
COMPLETED = {"contract_id": "completed_contract_id"}
DISPUTED = {"contract_id": "disputed_contract_id"}
OFFER = build_terms(clientId="{unused_id}", recipientId="{crew_id}", title="Deckhand")
CREW_MODE = {"mode": "crew"}

EXPECTATIONS = [
    # offers
    Expectation("get_offer_options", 200, query={"recipientId": "{crew_id}"}),
    Expectation("get_offer_options", 200, query={"recipientId": "{crew_id}", "jobId": "{draft_job_id}"}),
    Expectation("quote_offer", 200, body=OFFER),
    Expectation("quote_offer", 404, body=OFFER | {"contractId": "{contract_id}"}),
    Expectation("quote_offer", 404, body=OFFER | {"previousContractId": "{completed_contract_id}"}),
    Expectation("quote_offer", 403, body=OFFER | {"organizationId": "{organization_id}"}),
    Expectation("quote_offer", 404, body=OFFER | {"jobId": "{job_id}"}),
    Expectation("propose_offer", 201, body=OFFER),
    Expectation("propose_offer", 404, body=OFFER | {"previousContractId": "{completed_contract_id}"}),
    Expectation("propose_offer", 403, body=OFFER | {"organizationId": "{organization_id}"}),
    Expectation("propose_offer", 404, body=OFFER | {"jobId": "{job_id}"}),
    Expectation("counter_offer", 404, actor="crew", body=build_terms(version=1)),
    Expectation("accept_offer", 404, actor="crew", body={"version": 1}),
    Expectation("decline_offer", 404, actor="crew", body={"version": 1}),
    Expectation("withdraw_offer", 404, body={"version": 1}),
    # contracts
    Expectation("list_contracts", 200),
    Expectation("get_contract", 404),
    Expectation("fund_contract", 404, aliases=ACCEPTED),
    Expectation("cancel_contract", 404, aliases=ACCEPTED),
    Expectation("submit_contract", 404, actor="crew", aliases=STARTED),
    Expectation("confirm_contract", 404, aliases=SUBMITTED),
    Expectation("dispute_contract", 404, aliases=STARTED, body={"statement": "Not finished"}),
    Expectation("reply_to_dispute", 404, actor="crew", aliases=DISPUTED, body={"statement": "Finished"}),
    # escrow, wallet
    Expectation("get_payout_account", 200, actor="crew"),
    Expectation("save_payout_account", 200, body=IBAN_DETAILS),
    Expectation("get_wallet", 200, actor="crew", query=CREW_MODE),
    Expectation("list_wallet_entries", 200, actor="crew", query=CREW_MODE),
    Expectation(
        "get_statement",
        200,
        actor="crew",
        query=CREW_MODE | {"startDate": "2027-01-01", "endDate": "2027-12-31"},
    ),
    # reviews
    Expectation("get_contract_reviews", 404, aliases=COMPLETED),
    Expectation("create_review", 404, actor="crew", aliases=COMPLETED, body={"stars": 5}),
    Expectation("get_review_prompt", 200, actor="crew"),
    Expectation("mark_review_prompt_shown", 404, actor="crew", aliases=COMPLETED),
    Expectation("list_reviews", 200),
    Expectation("get_rating_breakdown", 200),
    Expectation("list_completed_jobs", 200),
]
