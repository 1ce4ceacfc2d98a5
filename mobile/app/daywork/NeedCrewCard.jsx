import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import HeroCard from '../../components/HeroCard';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

export default function NeedCrewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard waveHeight={40} onPress={() => navigation.navigate('UrgentDaywork')} style={styles.card}>
      <ListRow
        chevron
        leading={<IconTile icon="flash" tone="accent" />}
        title={<Text variant="headline">{t('daywork.title')}</Text>}
        subtitle={t('daywork.entryMessage')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, paddingRight: 10 },
});
