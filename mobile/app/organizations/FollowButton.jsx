import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useSetFollowing } from './queries';

/** @param {{organization: import('../../services/api/schema').OrganizationListing, compact?: boolean}} props */
export default function FollowButton({ organization, compact = false }) {
  const { t } = useTranslation();
  const { id, name, following } = organization;
  const setFollowing = useSetFollowing(id);
  const followVariant = compact ? 'secondary' : 'primary';

  return (
    <Button
      size={compact ? 'small' : 'regular'}
      variant={following ? 'outline' : followVariant}
      label={t(following ? 'organizations.following' : 'organizations.follow')}
      aria-label={t(following ? 'organizations.followingName' : 'organizations.followName', { name })}
      loading={setFollowing.isPending}
      onPress={() => setFollowing.mutate(!following)}
    />
  );
}
