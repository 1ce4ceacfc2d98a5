import { useState } from 'react';
import BlobImage from '../../components/BlobImage';

/** A CSS rotation does not affect layout, so the frame takes the size of the rotated image. */
export default function ImagePage({ file, width, rotation }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const isQuarterTurn = rotation % 180 !== 0;
  const height = isQuarterTurn ? width * aspectRatio : width / aspectRatio;

  return (
    <div className="relative shadow-card" style={{ width, height }}>
      <BlobImage
        blob={file}
        alt="Uploaded document"
        onLoad={({ target }) => setAspectRatio(target.naturalWidth / target.naturalHeight)}
        className="absolute top-1/2 left-1/2 max-w-none -translate-1/2"
        style={{ width: isQuarterTurn ? height : width, rotate: `${rotation}deg` }}
      />
    </div>
  );
}
