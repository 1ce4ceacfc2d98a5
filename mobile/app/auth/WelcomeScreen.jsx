import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop, createStyles } from '../../context/ThemeContext';
import RecipientForm from './RecipientForm';
import WelcomeHero from './WelcomeHero';

// Keeps the error message and the button, which are under the input, above the keyboard.
const KEYBOARD_OFFSET = 132;

export default function WelcomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="light" />
      <WelcomeHero />
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom + 6, 16) }]}>
        <Backdrop color="surface">
          <RecipientForm />
        </Backdrop>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: {
    gap: 12,
    marginTop: -radii.sheet,
    paddingTop: 24,
    paddingHorizontal: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
