import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop, createStyles } from '../../context/ThemeContext';
import IconButton from '../IconButton';
import Text from '../Text';
import DoubleTapGuard from './DoubleTapGuard';
import Scrim from './Scrim';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const DISMISS_DISTANCE = 80;
const FOOTER_PADDING = 12;
// Leaves the title of the screen's header in view.
const TOP_MARGIN = 48;

/** The visible part of `Sheet`, which documents the props. */
export default function SheetPanel({
  title,
  onClose,
  header,
  footer,
  scroll = true,
  fullHeight = false,
  contentStyle,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;
  // The footer's own padding counts toward the space for the home bar.
  const bottomInset = footer ? Math.max(insets.bottom - FOOTER_PADDING, 0) : insets.bottom;
  const scrollRef = useFocusedInputScroll();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0));
    });

  return (
    <Backdrop color="surfaceRaised">
      <Scrim onDismiss={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Animated.View
          entering={SlideInDown.duration(240)}
          exiting={SlideOutDown.duration(180)}
          style={[styles.frame, fullHeight ? { height: maxHeight } : { maxHeight }]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom: bottomInset }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close-outline" label={t('common.close')} onPress={() => onClose()} />
                </View>
              </View>
            </GestureDetector>
            {header ? <View style={styles.header}>{header}</View> : null}
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                style={styles.body}
                contentContainerStyle={[styles.content, contentStyle]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.body, contentStyle]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  frame: { flexShrink: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 2,
    paddingRight: 8,
    paddingBottom: 6,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1, paddingVertical: 6 },
  header: { gap: 12, paddingHorizontal: spacing.gutter, paddingBottom: 12 },
  body: { flexGrow: 1, flexShrink: 1, borderTopWidth: 1, borderTopColor: colors.border },
  content: { gap: spacing.fieldGap, padding: spacing.gutter },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: FOOTER_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
