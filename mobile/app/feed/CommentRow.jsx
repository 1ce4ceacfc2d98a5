import { StyleSheet } from 'react-native';

import Text from '../../components/Text';
import UserName from '../../components/UserName';
import { useUserId } from '../../stores/session';
import { formatRelativeTime } from '../../utils/dates';
import ModerationMenu from '../moderation/ModerationMenu';
import ProfileRow from '../profiles/ProfileRow';
import { useDeleteComment } from './mutations';
import { useDeleteAction } from './useDeleteAction';

/**
 * @param {object} props
 * @param {import('../../services/api/schema').CommentDetail} props.comment
 * @param {import('../../services/api/schema').PostDetail} props.post
 */
export default function CommentRow({ comment, post }) {
  const { id, author, text, createdAt } = comment;
  const viewerId = useUserId();
  const deleteComment = useDeleteComment(post.id);
  const deleteAction = useDeleteAction('comment', () => deleteComment.mutate(id));
  const canDelete = [author.id, post.author.id].includes(viewerId);
  const menu = (
    <ModerationMenu
      targetType="comment"
      targetId={id}
      author={author}
      actions={canDelete ? [deleteAction] : []}
      buttonProps={{ color: 'textSecondary' }}
    />
  );

  return (
    <>
      <ProfileRow
        user={author}
        avatarSize={36}
        title={<UserName user={author} variant="label" />}
        detail={formatRelativeTime(createdAt)}
        action={menu}
      />
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -4, marginBottom: 12, marginLeft: 48 },
});
