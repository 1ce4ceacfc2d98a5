const MESSAGE_BY_CODE = {
  account_suspended: 'This account is suspended.',
  code_attempts_exceeded: 'Too many wrong codes. Ask for a new one.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: 'That code is not right. Check it and try again.',
  delivery_failed: 'We could not send the code. Try again in a moment.',
  forbidden: 'You do not have permission to do that.',
  invalid_email: 'Enter an email address like name@example.com.',
  not_found: 'This record no longer exists.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  validation_failed: 'Check what you entered and try again.',
};

/** Returns the text that staff see for a failed `apiClient` call. */
export function getErrorMessage(error) {
  if (!error.response) return 'Cannot reach Fairlead. Check your connection and try again.';
  return MESSAGE_BY_CODE[error.response.data?.code] ?? 'Something went wrong on our side. Try again.';
}
