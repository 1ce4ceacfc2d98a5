import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { useAdapters } from '../../../context/AdaptersContext';
import { useTheme } from '../../../context/ThemeContext';

// The last stop removes the limit.
const STOPS_KM = [5, 10, 25, 50, 100, 250, 500, null];
const LIGHT_THUMB = require('../../../assets/slider-thumb-light.png');
const DARK_THUMB = require('../../../assets/slider-thumb-dark.png');

/** @param {{value: number | null, formatValue: (value: number | null) => string, onChange: (value: number | null) => void}} props */
export default function RadiusSlider({ value, formatValue, onChange }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { haptics } = useAdapters();

  function handleValueChange(stopIndex) {
    haptics.playSelection();
    onChange(STOPS_KM[stopIndex]);
  }

  return (
    <View>
      <Slider
        accessibilityLabel={t('search.sections.distance')}
        accessibilityValue={{ text: formatValue(value) }}
        minimumValue={0}
        maximumValue={STOPS_KM.length - 1}
        step={1}
        tapToSeek
        value={STOPS_KM.indexOf(value)}
        onValueChange={handleValueChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbImage={isDark ? DARK_THUMB : LIGHT_THUMB}
        thumbSize={28}
        style={styles.slider}
      />
      <View aria-hidden style={styles.limits}>
        {[STOPS_KM[0], null].map((limit) => (
          <Text key={String(limit)} variant="caption" color="textTertiary">
            {formatValue(limit)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 44 },
  limits: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6 },
});
