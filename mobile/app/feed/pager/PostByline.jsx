import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useUserId } from '../../../stores/session';
import { formatRelativeTime } from '../../../utils/dates';
import ProfileRow from '../../profiles/ProfileRow';
import CommunityLink from '../CommunityLink';

// Below this width a labelled button would truncate most names.
const MIN_LABEL_WIDTH = 350;

/** @param {{post: import('../../../services/api/schema').PostDetail}} props */
export default function PostByline({ post }) {
  const { author, community, createdAt } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isOwn = author.id === useUserId();
  const buttonProps = {
    icon: 'chatbubble-outline',
    label: t('feed.message'),
    onPress: () => navigation.navigate('Chat', { userId: author.id }),
  };
  const messageButton =
    width / fontScale < MIN_LABEL_WIDTH ? (
      <IconButton variant="muted" {...buttonProps} />
    ) : (
      <Button round size="small" variant="secondary" {...buttonProps} />
    );

  return (
    <>
      {community ? <CommunityLink community={community} /> : null}
      <ProfileRow
        user={author}
        detail={formatRelativeTime(createdAt)}
        action={isOwn ? null : messageButton}
      />
    </>
  );
}
