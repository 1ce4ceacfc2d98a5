import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Switch from '../../components/Switch';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';

/** @param {{onlineCount?: import('../../services/api/schema').ResultCount}} props Other props go to `Switch`. */
export default function OnlineFilterRow({ onlineCount, ...switchProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <View style={styles.text}>
        <Text variant="label">{t('crew.onlineNow')}</Text>
        {onlineCount ? (
          <Text variant="meta" color="textSecondary">
            {t(onlineCount.capped ? 'crew.readyCapped' : 'crew.ready', { count: onlineCount.count })}
          </Text>
        ) : null}
      </View>
      <Switch label={t('crew.onlineNow')} {...switchProps} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -8 },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.online },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
}));
