import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';

/** @param {{routeName: string, icon: string, isActive: boolean, onPress: () => void}} props */
export default function SideMenuShortcut({ routeName, icon, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      feedback="scale"
      onPress={onPress}
      style={[styles.tile, isActive && styles.active]}
    >
      <Icon
        name={isActive ? icon : `${icon}-outline`}
        size={18}
        color={isActive ? 'primaryText' : 'textSecondary'}
      />
      <Text variant="caption" color={isActive ? 'primaryText' : 'textPrimary'} maxFontSizeMultiplier={1.2}>
        {t(`navigation.routes.${routeName}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  active: { backgroundColor: colors.primarySoft },
}));
