/** Maps each reason for XP to its Ionicons name. */
export const XP_REASON_ICONS = {
  job_complete: 'briefcase-outline',
  review_5: 'star-outline',
  profile_complete: 'person-outline',
  referral: 'people-outline',
  streak: 'flame-outline',
};
