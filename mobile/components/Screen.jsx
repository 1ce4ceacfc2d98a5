import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomInsetContext } from '../context/BottomInsetContext';
import { Backdrop, createStyles, useTheme } from '../context/ThemeContext';
import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import OfflineBanner from './OfflineBanner';
import { useToastAnchor } from './overlay/useToastAnchor';
import { useRefreshControl } from './useRefreshControl';

// Leaves room under a focused input for its error message.
const FOCUSED_INPUT_MARGIN = 48;
const FOOTER_PADDING = 12;

/**
 * The frame of every screen: header, offline banner, body and sticky footer.
 *
 * @param {object} props
 * @param {React.ReactElement} [props.header] A `Header`. With `tone="overlay"` it floats over the body.
 * @param {string} [props.offlineDetail] The second line of the offline banner.
 * @param {'background'|'surface'|'navy'} [props.background] Forms use `surface`.
 * @param {boolean} [props.scroll] A padded, scrolling body. Leave it off around a list.
 * @param {React.Ref} [props.scrollRef]
 * @param {() => Promise<*>} [props.onRefresh] Enables pull to refresh on a scrolling body.
 * @param {object} [props.contentStyle]
 * @param {React.ReactNode} [props.footer] Stays above the keyboard and the home bar.
 * @param {object} [props.footerStyle]
 * @param {React.ReactNode} [props.floatingButtons] A row over the bottom right corner of the body.
 */
export default function Screen({
  header,
  offlineDetail,
  background = 'background',
  scroll = false,
  scrollRef,
  onRefresh,
  contentStyle,
  footer,
  footerStyle,
  floatingButtons,
  children,
}) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const screenInset = tabBarHeight === undefined ? insets.bottom : 0;
  const homeBarInset = footer ? 0 : screenInset;
  const bodyInset = homeBarInset + (floatingButtons ? FLOATING_BUTTON_SIZE + spacing.gutter : 0);
  const footerInset = Math.max(screenInset, FOOTER_PADDING);
  // The keyboard covers the home bar, so it can also cover the space that is reserved for it.
  const keyboardOverlap = footer ? footerInset - FOOTER_PADDING : screenInset;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // A fixed body shrinks for the keyboard, but a scrolling one stays behind it.
  const keyboardInset = scroll ? Math.max(keyboardHeight - keyboardOverlap - (tabBarHeight ?? 0), 0) : 0;
  const handleBodyLayout = useToastAnchor(bodyInset + keyboardInset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scroll}
      keyboardVerticalOffset={-keyboardOverlap}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={header?.props.tone === 'overlay' ? styles.floatingHeader : null}>
        {header}
        {header ? <OfflineBanner detail={offlineDetail} /> : null}
      </View>
      <Backdrop color={background}>
        <BottomInsetContext value={bodyInset}>
          <View
            testID="screen-body"
            onLayout={handleBodyLayout}
            style={[styles.fill, !scroll && contentStyle]}
          >
            {scroll ? (
              <KeyboardAwareScrollView
                ref={scrollRef}
                bottomOffset={footerHeight + FOOTER_PADDING + FOCUSED_INPUT_MARGIN}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                contentContainerStyle={[styles.scrollContainer, { paddingBottom: bodyInset }]}
              >
                <View
                  style={[styles.scrollContent, background === 'surface' && styles.formContent, contentStyle]}
                >
                  {children}
                </View>
              </KeyboardAwareScrollView>
            ) : (
              children
            )}
            {floatingButtons ? (
              <View style={[styles.floatingButtons, { marginBottom: homeBarInset }]}>{floatingButtons}</View>
            ) : null}
          </View>
        </BottomInsetContext>
      </Backdrop>
      {footer ? (
        <KeyboardStickyView
          enabled={scroll}
          offset={{ opened: keyboardOverlap }}
          style={[styles.footer, { paddingBottom: footerInset }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footerContent, footerStyle]}
          >
            <Backdrop color="surface">{footer}</Backdrop>
          </View>
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  floatingHeader: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  floatingButtons: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  scrollContainer: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.cardGap, padding: spacing.gutter },
  formContent: { gap: spacing.fieldGap },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: 8, padding: FOOTER_PADDING, paddingHorizontal: spacing.gutter, paddingBottom: 0 },
}));
