import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import TextButton from '../../components/TextButton';
import { useAdapters } from '../../context/AdaptersContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useUserId } from '../../stores/session';
import { useOnlineAction } from '../../utils/useOnlineAction';
import ModerationMenu from '../moderation/ModerationMenu';
import { useDeletePost, useSetLike } from './mutations';
import { useDeleteAction } from './useDeleteAction';

/**
 * @param {object} props
 * @param {import('../../services/api/schema').PostDetail} props.post
 * @param {() => void} [props.onComment] Replaces opening the post.
 * @param {() => void} [props.onRemoved] Called after the post is deleted or its author is blocked.
 */
export default function PostActions({ post, onComment, onRemoved }) {
  const { id, author, liked, likeCount, commentCount } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const isOwn = author.id === useUserId();
  const setLike = useSetLike(id);
  const deletePost = useDeletePost();
  const deleteAction = useDeleteAction('post', () =>
    deletePost.mutate(id, { onSuccess: () => onRemoved?.() }),
  );
  const toggleLike = useOnlineAction(() => {
    haptics.playSelection();
    setLike.mutate(!liked);
  });

  return (
    <View style={styles.row}>
      <MaxFontScaleContext value={1.5}>
        <TextButton
          icon={liked ? 'heart' : 'heart-outline'}
          color={liked ? 'primaryText' : 'textSecondary'}
          label={t('feed.likes', { count: likeCount })}
          aria-label={t(liked ? 'feed.liked' : 'feed.likes', { count: likeCount })}
          onPress={toggleLike}
        />
        <TextButton
          icon="chatbox-outline"
          color="textSecondary"
          label={t('feed.comments.count', { count: commentCount })}
          onPress={onComment ?? (() => navigation.navigate('Post', { postId: id }))}
        />
      </MaxFontScaleContext>
      <ModerationMenu
        targetType="post"
        targetId={id}
        author={author}
        onBlocked={onRemoved}
        actions={isOwn ? [deleteAction] : []}
        buttonProps={{ color: 'textSecondary', style: styles.menu }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    marginHorizontal: -8,
    marginTop: 2,
  },
  menu: { marginLeft: 'auto' },
});
