// The phone app's own functions, so that a member has the same initials and tint in both apps.
export { getAvatarTint } from '../../../mobile/utils/avatars';
export { getFirstName, getInitials } from '../../../mobile/utils/names';
