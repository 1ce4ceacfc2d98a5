import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Backdrop, createStyles } from '../../context/ThemeContext';
import Button from '../Button';
import Text from '../Text';
import DoubleTapGuard from './DoubleTapGuard';
import Scrim from './Scrim';

/** Renders the options of `useConfirm()` and calls `onAnswer` with the user's choice. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onAnswer,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => onAnswer(false);

  return (
    <Backdrop color="surfaceRaised">
      <View style={styles.container}>
        <Scrim onDismiss={handleCancel} />
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </ScrollView>
          <View style={styles.section}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={handleCancel} />
          </View>
        </View>
        <DoubleTapGuard />
      </View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    gap: 20,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
    ...shadows.floating,
  },
  section: { gap: 8 },
}));
