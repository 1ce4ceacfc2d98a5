import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';

import OverlayProvider from '../../components/overlay/OverlayProvider';
import { useTheme } from '../../context/ThemeContext';
import MutationFeedback from './MutationFeedback';

function getNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/**
 * @param {object} props Other props go to `NavigationContainer`.
 * @param {import('@tanstack/react-query').QueryClient} props.queryClient
 * @param {React.ReactNode} props.children
 */
export default function SessionProviders({ queryClient, children, ...containerProps }) {
  const theme = useTheme();
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={getNavigationTheme(theme)} {...containerProps}>
        <OverlayProvider>
          <MutationFeedback />
          {children}
        </OverlayProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
