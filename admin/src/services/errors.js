const MESSAGE_BY_CODE = {
  account_suspended: 'This account is suspended.',
  bank_transfers_unavailable: 'This server does not take payments by bank transfer.',
  code_attempts_exceeded: 'Too many wrong codes. Ask for a new one.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: 'That code is not right. Check it and try again.',
  contract_action_not_allowed: 'This dispute has already been decided.',
  credential_changed: 'The holder just changed their name. Check the document again.',
  credential_not_pending: 'A colleague has already decided this credential.',
  delivery_failed: 'We could not send the code. Try again in a moment.',
  expiry_in_past: 'That date has passed. Reject the credential as expired.',
  forbidden: 'You do not have permission to do that.',
  invalid_account_number: 'Enter the account number as 4 to 20 digits.',
  invalid_bank_code: 'Enter the bank code as 3 to 9 digits, or a BIC.',
  invalid_email: 'Enter an email address like name@example.com.',
  invalid_iban: 'That IBAN is not valid. Check it against the statement.',
  not_found: 'This record no longer exists.',
  own_credential: 'This credential is your own. Ask a colleague to decide it.',
  own_payment: 'This payment is for your own contract. Ask a colleague to handle it.',
  own_dispute: 'Another staff member must decide a dispute that you are party to.',
  own_report: 'This report involves you. Ask a colleague to decide it.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  report_resolved: 'A colleague has already decided this report.',
  self_suspension: 'You cannot suspend your own account.',
  staff_required: 'This account has no staff access.',
  transfer_already_recorded: 'A transfer with this transaction ID is already recorded.',
  transfer_not_exported: 'This transfer already has a result.',
  transfer_not_queued: 'A transfer in this list has already been exported. Check the list and try again.',
  transfer_outcome_changed:
    'This reference was just paid or closed. Search for it before you record anything.',
  validation_failed: 'Check what you entered and try again.',
};

/** Returns the text that staff see for a failed `apiClient` call. */
export function getErrorMessage(error) {
  if (!error.response) return 'Cannot reach Fairlead. Check your connection and try again.';
  return MESSAGE_BY_CODE[error.response.data?.code] ?? 'Something went wrong on our side. Try again.';
}
