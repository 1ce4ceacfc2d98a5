export const LABEL_BY_REASON = {
  scam: 'Scam or fake job',
  harassment: 'Harassment or abuse',
  discrimination: 'Discrimination',
  impersonation: 'False identity',
  inappropriate: 'Spam or offensive content',
  other: 'Something else',
};

export const LABEL_BY_STATE = {
  open: 'Open',
  dismissed: 'Dismissed',
  content_removed: 'Content removed',
  user_suspended: 'Member suspended',
};
