import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../context/ThemeContext';

/**
 * The frame of a screen that shows while no navigator is mounted.
 *
 * @param {{children: React.ReactNode}} props
 */
export default function StandaloneScreen({ children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
