import Avatar from './Avatar';
import ListRow from './ListRow';
import UserName from './UserName';

/**
 * A `ListRow` with a user's avatar and name.
 *
 * @param {{user: import('../services/api/schema').UserSummary, avatarSize?: number}} props Other props go to `ListRow`.
 */
export default function UserRow({ user, avatarSize = 44, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar user={user} size={avatarSize} />}
      title={<UserName user={user} numberOfLines={2} />}
      {...rowProps}
    />
  );
}
