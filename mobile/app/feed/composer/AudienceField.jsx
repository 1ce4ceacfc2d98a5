import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/form';
import { MAX_PAGE_SIZE } from '../../../config/limits';
import { useCommunities } from '../../communities/queries';

/** @param {{control: import('react-hook-form').Control}} props Its `communityId` is null for the user's connections. */
export default function AudienceField({ control }) {
  const { t } = useTranslation();
  const communities = useCommunities({ joined: true, limit: MAX_PAGE_SIZE }).items;
  const options = [
    {
      value: null,
      icon: 'share-social-outline',
      label: t('feed.composer.network'),
      description: t('feed.composer.networkDescription'),
    },
    ...communities.map(({ id, name, memberCount }) => ({
      value: id,
      icon: 'people-outline',
      label: name,
      description: t('communities.memberCount', { count: memberCount }),
    })),
  ];

  return (
    <SelectField
      control={control}
      name="communityId"
      label={t('feed.composer.audience')}
      placeholder={t('communities.community')}
      options={options}
    />
  );
}
