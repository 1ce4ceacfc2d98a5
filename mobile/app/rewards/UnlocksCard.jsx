import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import SectionHeader from '../../components/SectionHeader';

const ICONS = { featured: 'trending-up', pinned_credentials: 'ribbon-outline' };

function UnlockRow({ unlock: { code, level, xp, unlocked } }) {
  const { t } = useTranslation();
  const tone = unlocked ? 'success' : 'neutral';
  return (
    <ListRow
      leading={<IconTile icon={ICONS[code]} tone={tone} />}
      title={t(`rewards.unlocks.${code}`)}
      subtitle={t('rewards.unlocks.requirement', { level, xp })}
      trailing={
        <Pill
          tone={tone}
          icon={unlocked ? 'checkmark-circle' : 'lock-closed'}
          label={t(unlocked ? 'rewards.unlocks.unlocked' : 'rewards.unlocks.locked')}
        />
      }
    />
  );
}

/** @param {{unlocks: import('../../services/api/schema').Unlock[]}} props */
export default function UnlocksCard({ unlocks }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('rewards.unlocks.title')} />
      {unlocks.map((unlock, index) => (
        <Fragment key={unlock.code}>
          {index > 0 ? <Divider /> : null}
          <UnlockRow unlock={unlock} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 4 },
});
