import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { XP_REASON_ICONS } from './xpReasons';

/** @param {{pointsByReason: Record<string, number>}} props */
export default function EarningCard({ pointsByReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('rewards.earning.title')}
        action={{ label: t('rewards.history.title'), onPress: () => navigation.navigate('XpHistory') }}
        style={styles.header}
      />
      {Object.entries(XP_REASON_ICONS).map(([reason, icon]) => (
        <ListRow
          key={reason}
          compact
          icon={icon}
          title={t(`rewards.earning.${reason}`)}
          trailing={t('rewards.gainedXp', { xp: pointsByReason[reason] })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 4 },
  header: { marginBottom: 6 },
});
