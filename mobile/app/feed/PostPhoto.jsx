import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RemoteImage from '../../components/RemoteImage';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';

const CROPPED_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 5;

/**
 * A cropped photo that a tap shows whole.
 *
 * @param {{post: import('../../services/api/schema').PostDetail}} props
 */
export default function PostPhoto({ post }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(CROPPED_ASPECT_RATIO);

  function handleLoad({ source }) {
    setAspectRatio(Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, source.width / source.height)));
  }

  return (
    <Touchable
      feedback="scale"
      aria-label={t('feed.photoBy', { name: post.author.name })}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <RemoteImage
        path={post.photoUrl}
        onLoad={handleLoad}
        style={[styles.photo, { aspectRatio: isExpanded ? aspectRatio : CROPPED_ASPECT_RATIO }]}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  photo: { width: '100%', marginTop: 10, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
}));
