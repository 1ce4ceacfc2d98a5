/** The icon and tone of each state of a job requirement. */
export const REQUIREMENT_STATES = {
  verified: { icon: 'checkmark-circle', tone: 'success' },
  pending: { icon: 'time', tone: 'neutral' },
  expires_before_end: { icon: 'alert-circle', tone: 'warning' },
  self_declared: { icon: 'help-circle-outline', tone: 'outline' },
  missing: { icon: 'close-circle', tone: 'danger' },
};
