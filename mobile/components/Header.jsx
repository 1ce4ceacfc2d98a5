import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { Backdrop, createStyles, useTheme } from '../context/ThemeContext';
import { openSideMenu } from '../stores/sideMenu';
import IconButton from './IconButton';
import NotificationBell from './NotificationBell';
import Text from './Text';
import Waves from './Waves';

const LEADING_BUTTONS = {
  menu: { icon: 'menu-outline', labelKey: 'common.openMenu' },
  back: { icon: 'arrow-back', labelKey: 'common.back' },
  close: { icon: 'close-outline', labelKey: 'common.close' },
};

/**
 * @param {object} props
 * @param {'menu'|'back'|'close'|null} [props.leading]
 * @param {() => void} [props.onLeadingPress] Replaces opening the side menu or going back.
 * @param {React.ReactNode} [props.title] A string or custom content.
 * @param {React.ReactNode} [props.actions]
 * @param {boolean} [props.bell] Defaults to true beside the menu button.
 * @param {'surface'|'navy'|'overlay'} [props.tone] `overlay` is transparent and floats over the body.
 * @param {'light'|'dark'} [props.statusBarStyle] Overrides the style that `tone` implies.
 * @param {React.ReactNode} [props.children] Padded content below the title row.
 * @param {React.ReactNode} [props.tabs] Unpadded content on the bottom edge, such as a `TabStrip`.
 */
export default function Header({
  leading = 'back',
  onLeadingPress,
  title,
  actions,
  bell = leading === 'menu',
  tone = 'surface',
  statusBarStyle,
  tabs,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const toneStatusBarStyle = tone === 'surface' && !isDark ? 'dark' : 'light';

  function handleLeadingPress() {
    if (onLeadingPress) onLeadingPress();
    else if (leading === 'menu') openSideMenu();
    else navigation.goBack();
  }

  return (
    <Backdrop color={tone === 'surface' ? 'surface' : 'navy'}>
      <View style={[styles[tone], !title && styles.borderless, { paddingTop: insets.top }]}>
        {isFocused ? <StatusBar style={statusBarStyle ?? toneStatusBarStyle} /> : null}
        {tone === 'navy' && children ? <Waves height={84} /> : null}
        <View style={[styles.titleRow, !leading && styles.titleRowWithoutButton]}>
          {leading ? (
            <IconButton
              icon={LEADING_BUTTONS[leading].icon}
              label={t(LEADING_BUTTONS[leading].labelKey)}
              variant={tone === 'overlay' && !title ? 'floating' : 'plain'}
              onPress={handleLeadingPress}
              style={tone === 'overlay' && !title ? styles.floatingButton : null}
            />
          ) : null}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          <MaxFontScaleContext value={1.2}>{actions}</MaxFontScaleContext>
          {bell ? <NotificationBell /> : null}
        </View>
        {children ? (
          <View
            style={[styles.content, tone === 'navy' && styles.navyContent, tabs && styles.contentAboveTabs]}
          >
            <MaxFontScaleContext value={1.5}>{children}</MaxFontScaleContext>
          </View>
        ) : null}
        {tabs ? <View style={styles.tabs}>{tabs}</View> : null}
      </View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  surface: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  navy: { backgroundColor: colors.navy },
  overlay: { pointerEvents: 'box-none' },
  borderless: { borderBottomWidth: 0 },
  titleRow: {
    minHeight: spacing.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingRight: 8,
    paddingLeft: 6,
  },
  titleRowWithoutButton: { paddingLeft: spacing.gutter },
  floatingButton: { marginLeft: 10 },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: spacing.gutter, paddingBottom: 12 },
  navyContent: { paddingTop: 6, paddingBottom: 20 },
  contentAboveTabs: { paddingBottom: 4 },
  tabs: { marginBottom: -1 },
}));
