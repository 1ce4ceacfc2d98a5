import { useTranslation } from 'react-i18next';

import ExpandableText from '../ExpandableText';
import PostActions from '../PostActions';
import PageFrame from './PageFrame';
import PhotoBackground from './PhotoBackground';
import PostByline from './PostByline';

/** @param {{post: import('../../../services/api/schema').PostDetail}} props Other props go to `PageFrame`. */
export default function PhotoPostPage({ post, ...frameProps }) {
  const { t } = useTranslation();
  const hero = (
    <PhotoBackground
      path={post.photoUrl}
      fadeHeight={Math.round(frameProps.height / 7)}
      label={t('feed.photoBy', { name: post.author.name })}
    />
  );

  return (
    <PageFrame hero={hero} {...frameProps}>
      <PostByline post={post} />
      {post.text ? <ExpandableText text={post.text} variant="bodyLarge" lineCount={3} /> : null}
      <PostActions post={post} />
    </PageFrame>
  );
}
