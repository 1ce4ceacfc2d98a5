import { useCallback } from 'react';

export default function BlobImage({ blob, ...imageProps }) {
  const attachSource = useCallback(
    (image) => {
      const objectUrl = URL.createObjectURL(blob);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob],
  );
  return <img ref={attachSource} {...imageProps} />;
}
