import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { createStyles } from '../../context/ThemeContext';
import SideMenuValue from './SideMenuValue';

/** @param {{routeName: string, icon: string, isActive: boolean, onPress: () => void}} props */
export default function SideMenuLink({ routeName, icon, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={onPress} style={[styles.link, isActive && styles.active]}>
      <Icon
        name={isActive ? icon : `${icon}-outline`}
        size={22}
        color={isActive ? 'primaryText' : 'textSecondary'}
      />
      <Text
        weight={isActive ? 'semibold' : 'medium'}
        color={isActive ? 'primaryText' : 'textPrimary'}
        style={styles.label}
      >
        {t(`navigation.routes.${routeName}`)}
      </Text>
      <MaxFontScaleContext value={1.2}>
        <SideMenuValue routeName={routeName} />
      </MaxFontScaleContext>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  link: {
    minHeight: spacing.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
  active: { backgroundColor: colors.primarySoft },
  label: { flex: 1 },
}));
