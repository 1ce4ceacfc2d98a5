import { useFile } from '../services/files';
import BlobImage from './BlobImage';

const TINTS = [
  { backgroundColor: '#D7ECF9', color: '#0A5583' },
  { backgroundColor: '#D3F2EE', color: '#0B5F58' },
  { backgroundColor: '#FCE8CC', color: '#7A4700' },
  { backgroundColor: '#E6E2FA', color: '#4A3A9C' },
  { backgroundColor: '#FBE0DE', color: '#962F2A' },
  { backgroundColor: '#DFF0D5', color: '#33601B' },
];

function getInitials(name) {
  return name
    .split(/\s+/, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

/** @param {{user: {id: string, name: string, photoUrl?: string}, size?: number}} props */
export default function Avatar({ user, size = 40 }) {
  const { data: photo } = useFile(user.photoUrl);
  const tint = TINTS[parseInt(user.id.slice(-4), 16) % TINTS.length];

  return (
    <span
      aria-hidden
      className="grid shrink-0 place-items-center overflow-hidden rounded-full font-semibold"
      style={{ ...tint, width: size, height: size, fontSize: size * 0.36 }}
    >
      {photo ? (
        <BlobImage blob={photo} alt="" className="aspect-square w-full object-cover" />
      ) : (
        getInitials(user.name)
      )}
    </span>
  );
}
