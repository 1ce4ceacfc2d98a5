import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';

const MIN_WIDTH = 78;
const MAX_FONT_SCALE = 1.2;

/** @param {{routeName: string, icon: string, isActive: boolean, onPress: () => void}} props */
export default function SideMenuShortcut({ routeName, icon, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Touchable
      role="link"
      feedback="scale"
      onPress={onPress}
      style={[styles.tile, { flexBasis }, isActive && styles.active]}
    >
      <Icon
        name={isActive ? icon : `${icon}-outline`}
        size={18}
        color={isActive ? 'primaryText' : 'textSecondary'}
      />
      <Text
        variant="caption"
        color={isActive ? 'primaryText' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`navigation.routes.${routeName}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  active: { backgroundColor: colors.primarySoft },
}));
