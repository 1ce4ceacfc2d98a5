import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import SkeletonRow from '../../components/SkeletonRow';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import CommentComposer from './CommentComposer';
import CommentRow from './CommentRow';
import PostCard from './PostCard';
import { useComments, usePost } from './queries';

function PostSkeleton() {
  return (
    <>
      <SkeletonUserCard />
      <SkeletonRow />
      <SkeletonRow />
    </>
  );
}

/** Route params: `{postId}`. */
export default function PostScreen({ navigation, route }) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);
  const refetch = () => Promise.all([postQuery.refetch(), commentsQuery.refetch()]);
  const footer = postQuery.data ? <CommentComposer postId={postId} inputRef={inputRef} /> : null;

  return (
    <Screen header={<Header title={t('feed.post')} />} footer={footer}>
      <QueryView padded query={postQuery} skeleton={<PostSkeleton />}>
        {(post) => (
          <QueryList
            variant="rows"
            query={{ ...commentsQuery, refetch }}
            header={
              <>
                <PostCard
                  standalone
                  post={post}
                  onComment={() => inputRef.current?.focus()}
                  onRemoved={navigation.goBack}
                />
                {commentsQuery.items.length > 0 ? (
                  <SectionHeader title={t('feed.comments.title')} detail={t('feed.comments.order')} />
                ) : null}
              </>
            }
            empty={{
              icon: 'chatbox-outline',
              title: t('feed.comments.emptyTitle'),
              message: t('feed.comments.emptyMessage'),
            }}
            renderItem={({ item }) => <CommentRow comment={item} post={post} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
