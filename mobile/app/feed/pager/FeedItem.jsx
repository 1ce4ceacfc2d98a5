import { memo } from 'react';

import BadgePage from './BadgePage';
import JobPage from './JobPage';
import PhotoPostPage from './PhotoPostPage';
import TextPostPage from './TextPostPage';

/** @param {{item: import('../../../services/api/schema').FeedPage['items'][number]}} props Other props go to `PageFrame`. */
function FeedItem({ item, ...frameProps }) {
  if (item.kind === 'job') return <JobPage job={item} {...frameProps} />;
  if (item.kind === 'badge') return <BadgePage announcement={item} {...frameProps} />;
  const PostPage = item.photoUrl ? PhotoPostPage : TextPostPage;
  return <PostPage post={item} {...frameProps} />;
}

export default memo(FeedItem);
