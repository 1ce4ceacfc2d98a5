// These refusals mean that the item has left its list, usually because a colleague was faster.
const STALE_ITEM_MESSAGE_BY_CODE = {
  contract_action_not_allowed: 'This dispute has already been decided.',
  credential_not_pending: 'A colleague has already decided this credential.',
  not_found: 'This record no longer exists.',
  report_resolved: 'A colleague has already decided this report.',
  transfer_not_exported: 'This transfer already has a result.',
  transfer_not_in_review: 'A colleague has already dealt with this transfer. Check the decision log.',
  transfer_not_paid: 'A colleague has already recorded that this transfer came back.',
  transfer_not_queued: 'A transfer in this list has just changed. Check the list and try again.',
  transfer_outcome_changed:
    'This reference was just paid or closed. Search for it before you record anything.',
};

const MESSAGE_BY_CODE = {
  ...STALE_ITEM_MESSAGE_BY_CODE,
  account_suspended: 'This account is suspended.',
  bank_transfers_unavailable: 'This server does not take payments by bank transfer.',
  code_attempts_exceeded: 'Too many wrong codes. Ask for a new one.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: 'That code is not right. Check it and try again.',
  credential_changed: 'The holder just changed their name. Check the document again.',
  delivery_failed: 'We could not send the code. Try again in a moment.',
  expiry_in_past: 'That date has passed. Reject the credential as expired.',
  export_already_processed:
    'The bank has already paid a transfer in this file, so it must not get the file again.',
  forbidden: 'You do not have permission to do that.',
  invalid_account_number: 'Enter the account number as 4 to 20 digits.',
  invalid_bank_code: 'Enter the bank code as 3 to 9 digits, or a BIC.',
  invalid_email: 'Enter an email address like name@example.com.',
  invalid_iban: 'That IBAN is not valid. Check it against the statement.',
  own_credential: 'This credential is your own. Ask a colleague to decide it.',
  own_dispute: 'Another staff member must decide a dispute that you are party to.',
  own_payment: 'This payment is for your own contract. Ask a colleague to handle it.',
  own_report: 'This report involves you. Ask a colleague to decide it.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  second_reviewer_required: 'You recorded this failure, so a colleague must check it.',
  self_suspension: 'You cannot suspend your own account.',
  staff_required: 'This account has no staff access.',
  transfer_already_recorded: 'This transaction ID is already recorded for another transfer.',
  validation_failed: 'Check what you entered and try again.',
};

export function isStaleItemError(error) {
  return error.response?.data?.code in STALE_ITEM_MESSAGE_BY_CODE;
}

/** Returns the text that staff see for a failed `apiClient` call. */
export function getErrorMessage(error) {
  if (!error.response) return 'Cannot reach Fairlead. Check your connection and try again.';
  if (error.response.data?.code === 'validation_failed' && error.response.data.fields.code) {
    return 'Enter all six digits of the code.';
  }
  return MESSAGE_BY_CODE[error.response.data?.code] ?? 'Something went wrong on our side. Try again.';
}
