import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { formatDateRange } from '../../utils/dates';
import { useCurrentUser } from '../auth/queries';
import { listCredentialsNeedingUpload } from '../credentials/credentialStatus';
import { useCredentials } from '../credentials/queries';
import ProfileSwitchRow from './ProfileSwitchRow';

/** @param {{freeRanges?: import('../../services/api/schema').DateRange[]}} props Undefined until loaded. */
export default function ProfileLinks({ freeRanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, profile } = useCurrentUser();
  const credentials = useCredentials().data;
  const attentionCount = listCredentialsNeedingUpload(credentials ?? []).length;

  function describeNextRange(range) {
    if (!range) return t('profiles.links.availability');
    return t('profiles.about.free', { dates: formatDateRange(range.start, range.end) });
  }

  return (
    <Card divided>
      <ProfileSwitchRow field="online" />
      {profile.hidden ? <ProfileSwitchRow field="hidden" /> : null}
      <ListRow
        chevron
        leading={<IconTile icon="shield-checkmark-outline" />}
        title={t('profiles.editor.tabs.credentials')}
        subtitle={credentials ? t('profiles.links.credentials', { count: credentials.length }) : null}
        trailing={
          attentionCount > 0 ? (
            <Pill tone="warning" label={t('profiles.links.attention', { count: attentionCount })} />
          ) : null
        }
        onPress={() => navigation.navigate('EditProfile', { tab: 'credentials' })}
      />
      <ListRow
        chevron
        leading={<IconTile icon="calendar-clear-outline" />}
        title={t('profiles.editor.tabs.availability')}
        subtitle={freeRanges ? describeNextRange(freeRanges[0]) : null}
        onPress={() => navigation.navigate('EditProfile', { tab: 'availability' })}
      />
      <ListRow
        chevron
        leading={<IconTile icon="document-text-outline" />}
        title={t('cv.title')}
        subtitle={t('cv.linkSubtitle')}
        onPress={() => navigation.navigate('VerifiedCv')}
      />
      <ListRow
        chevron
        leading={<IconTile icon="eye-outline" />}
        title={t('profiles.publicProfile')}
        subtitle={t('profiles.links.publicProfile')}
        onPress={() => navigation.navigate('PublicProfile', { userId })}
      />
    </Card>
  );
}
