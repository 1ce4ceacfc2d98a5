import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';

export default function NeedCrewButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable feedback="scale" onPress={() => navigation.navigate('UrgentDaywork')} style={styles.button}>
      <Icon name="flash" size={16} color="accent" />
      <Text variant="label" color="onNavy" maxFontSizeMultiplier={1.4}>
        {t('daywork.title')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: {
    minHeight: spacing.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: radii.round,
    backgroundColor: colors.navyFill,
    ...shadows.floating,
  },
}));
