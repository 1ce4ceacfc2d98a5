import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import RemoteImage from '../../../components/RemoteImage';
import ExpandableText from '../ExpandableText';
import PostActions from '../PostActions';
import NavyFade from './NavyFade';
import PageFrame from './PageFrame';
import PostByline from './PostByline';
import { useHeaderInset } from './useHeaderInset';

/**
 * A portrait photo fills the page above the caption. Any other is shown whole, over a blurred copy.
 *
 * @param {{post: import('../../../services/api/schema').PostDetail}} props Other props go to `PageFrame`.
 */
export default function PhotoPostPage({ post, ...frameProps }) {
  const { t } = useTranslation();
  const headerInset = useHeaderInset();
  const [isPortrait, setIsPortrait] = useState(true);

  const hero = (
    <>
      {isPortrait ? null : (
        <RemoteImage path={post.photoUrl} blurRadius={30} style={[StyleSheet.absoluteFill, styles.blurred]} />
      )}
      <RemoteImage
        path={post.photoUrl}
        label={t('feed.photoBy', { name: post.author.name })}
        contentFit={isPortrait ? 'cover' : 'contain'}
        onLoad={({ source }) => setIsPortrait(source.height > source.width)}
        style={StyleSheet.absoluteFill}
      />
      <NavyFade edge="top" solidHeight={headerInset - 12} fadeHeight={64} style={styles.fade} />
    </>
  );

  return (
    <PageFrame hero={hero} fadeHeight={96} {...frameProps}>
      <PostByline post={post} />
      {post.text ? <ExpandableText text={post.text} variant="bodyLarge" lineCount={3} /> : null}
      <PostActions post={post} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, left: 0 },
  blurred: { opacity: 0.5 },
});
