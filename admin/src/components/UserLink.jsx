import { Link } from 'react-router-dom';
import Avatar from './Avatar';

/** An avatar and a name that open the user's page. */
export default function UserLink({ user, caption, avatarSize = 36 }) {
  return (
    <Link to={`/users/${user.id}`} className="group flex min-w-0 items-center gap-3 rounded-lg">
      <Avatar user={user} size={avatarSize} />
      <span className="min-w-0 wrap-anywhere">
        <span className="block font-semibold group-hover:underline">{user.name}</span>
        {caption && <span className="line-clamp-2 text-meta font-normal text-secondary">{caption}</span>}
      </span>
    </Link>
  );
}
