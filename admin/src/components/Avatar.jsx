import { useFile } from '../services/files';
import { getAvatarTint, getInitials } from '../utils/people';
import BlobImage from './BlobImage';

/** @param {{user: {id: string, name: string, photoUrl?: string}, size?: number}} props */
export default function Avatar({ user, size = 40 }) {
  const { data: photo } = useFile(user.photoUrl);
  const { background, foreground } = getAvatarTint(user.id);

  return (
    <span
      aria-hidden
      className="grid shrink-0 place-items-center overflow-hidden rounded-full font-semibold"
      style={{ background, color: foreground, width: size, height: size, fontSize: size * 0.36 }}
    >
      {photo ? (
        <BlobImage blob={photo} alt="" className="aspect-square w-full object-cover" />
      ) : (
        getInitials(user.name)
      )}
    </span>
  );
}
