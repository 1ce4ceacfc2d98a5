import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';

/** @param {{reasons: import('../../services/api/schema').PickReason[]}} props Worded for the employer. */
export default function CrewReasons({ reasons }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {reasons.map((reason) => (
        <View key={reason} style={styles.row}>
          <Icon name="sparkles" size={11} color="primaryText" />
          <Text variant="caption" color="primaryText" style={styles.label}>
            {t(`recommendations.reasons.crew.${reason}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  list: {
    flexGrow: 1,
    alignSelf: 'stretch',
    gap: 4,
    marginHorizontal: 4,
    marginTop: 8,
    padding: 8,
    borderRadius: radii.note,
    backgroundColor: colors.primarySoft,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
}));
