import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Switch from '../../components/Switch';
import { useCurrentUser } from '../auth/queries';
import { useUpdateProfile } from './queries';

const TILES = {
  online: { icon: 'flash-outline', tone: 'success' },
  hidden: { icon: 'eye-off-outline', tone: 'warning' },
};

/** @param {{field: 'online' | 'hidden'}} props The profile field, which is saved as soon as it is switched. */
export default function ProfileSwitchRow({ field }) {
  const { t } = useTranslation();
  const { profile } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const value = (updateProfile.isPending ? updateProfile.variables : profile)[field];
  const title = t(`profiles.switches.${field}.title`);

  return (
    <ListRow
      leading={<IconTile icon={TILES[field].icon} tone={value ? TILES[field].tone : 'neutral'} />}
      title={title}
      subtitle={t(`profiles.switches.${field}.description`)}
      action={
        <Switch
          label={title}
          value={value}
          onValueChange={(newValue) => updateProfile.mutate({ [field]: newValue })}
        />
      }
    />
  );
}
