import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import { formatRelativeTime } from '../../utils/dates';
import ProfileRow from '../profiles/ProfileRow';
import CommunityLink from './CommunityLink';
import ExpandableText from './ExpandableText';
import PostActions from './PostActions';
import PostPhoto from './PostPhoto';

/**
 * @param {object} props Other props go to `PostActions`.
 * @param {import('../../services/api/schema').PostDetail} props.post
 * @param {boolean} [props.standalone] Names the community and shows more of the text.
 */
export default function PostCard({ post, standalone = false, ...actionProps }) {
  return (
    <Card role="article" style={styles.card}>
      {standalone && post.community ? <CommunityLink community={post.community} /> : null}
      <ProfileRow user={post.author} detail={formatRelativeTime(post.createdAt)} />
      {post.text ? <ExpandableText text={post.text} lineCount={standalone ? 20 : 5} /> : null}
      {post.photoUrl ? <PostPhoto post={post} /> : null}
      <PostActions post={post} {...actionProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
});
