import { ActivityIndicator, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { createStyles, useTheme } from '../../context/ThemeContext';
import Text from '../Text';

/**
 * The app's only native `Modal`: a second one can freeze iOS.
 *
 * @param {{label: string}} props
 */
export default function PaymentSpinner({ label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Spinner visible overlayColor={colors.scrim}>
      <View style={styles.container}>
        <View accessible role="alert" style={styles.panel}>
          <ActivityIndicator size="large" color={colors.primary} />
          <Text variant="headline" align="center">
            {label}
          </Text>
        </View>
      </View>
    </Spinner>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  panel: {
    minWidth: 200,
    gap: 16,
    padding: 24,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
}));
