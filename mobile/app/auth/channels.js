export const CHANNEL_ICONS = { email: 'mail-outline', phone: 'call-outline' };

/** Returns the address whose code confirms a sensitive change: the email address, or else the phone number. */
export function getPrimaryAddress({ email, phone }) {
  return email ? { channel: 'email', recipient: email } : { channel: 'phone', recipient: phone };
}
