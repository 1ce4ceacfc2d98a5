import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Illustration from '../../components/Illustration';
import Logo from '../../components/Logo';
import Text from '../../components/Text';
import { Backdrop, createStyles } from '../../context/ThemeContext';
import { useIsLargeText } from '../../utils/useIsLargeText';

const ART_ASPECT_RATIO = 390 / 580;
// Fractions of the width: the room left under the text for the yacht, and the water that is cropped.
const FULL_SCENE = { heightRatio: 0.68, cropRatio: 0 };
const COMPACT_SCENE = { heightRatio: 0.5, cropRatio: 0.1 };
const MIN_FULL_SCENE_WINDOW_HEIGHT = 780;

export default function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsLargeText() || height < MIN_FULL_SCENE_WINDOW_HEIGHT;
  const { heightRatio, cropRatio } = isCompact ? COMPACT_SCENE : FULL_SCENE;

  return (
    <Backdrop color="navy">
      <View style={[styles.hero, { paddingTop: insets.top + 18, paddingBottom: width * heightRatio }]}>
        <Illustration
          name="welcome"
          style={[styles.art, { width, height: width / ART_ASPECT_RATIO, bottom: -width * cropRatio }]}
        />
        <Logo wordmark style={[styles.logo, isCompact && styles.compactLogo]} />
        <Text role="heading" variant={isCompact ? 'titleLarge' : 'display'} maxFontSizeMultiplier={1.3}>
          {`${t('auth.welcome.headline')}\n`}
          <Text variant={isCompact ? 'titleLarge' : 'display'} color="accent" maxFontSizeMultiplier={1.3}>
            {t('auth.welcome.headlineAccent')}
          </Text>
        </Text>
        {isCompact ? null : (
          <Text variant="bodyLarge" color="textSecondary" style={styles.tagline}>
            {t('auth.welcome.tagline')}
          </Text>
        )}
      </View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { flexGrow: 1, paddingHorizontal: 24, overflow: 'hidden', backgroundColor: colors.navy },
  art: { position: 'absolute', left: 0 },
  logo: { marginBottom: 26, marginLeft: -8 },
  compactLogo: { marginTop: -10, marginBottom: 8 },
  tagline: { maxWidth: 310, marginTop: 12 },
}));
