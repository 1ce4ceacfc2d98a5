import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import RemoteImage from '../../../components/RemoteImage';
import HeaderScrim from './HeaderScrim';
import NavyFade, { SCRIM_OPACITY } from './NavyFade';
import SeaBackground from './SeaBackground';

/**
 * A portrait photo fills the page behind the header and the byline. Any other is shown whole between them.
 *
 * @param {object} props
 * @param {string} props.path
 * @param {string} props.label
 * @param {number} props.fadeHeight Also the distance that a portrait photo extends below the page's hero.
 */
export default function PhotoBackground({ path, label, fadeHeight }) {
  const [isPortrait, setIsPortrait] = useState(true);

  if (!isPortrait) {
    return (
      <>
        <SeaBackground />
        <RemoteImage path={path} label={label} contentFit="contain" style={styles.widePhoto} />
      </>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, { bottom: -fadeHeight }]}>
      <RemoteImage
        path={path}
        label={label}
        onLoad={({ source }) => setIsPortrait(source.height > source.width)}
        style={StyleSheet.absoluteFill}
      />
      <HeaderScrim fadeHeight={fadeHeight} />
      <NavyFade
        edge="bottom"
        solidHeight={fadeHeight}
        fadeHeight={fadeHeight * 0.75}
        opacity={SCRIM_OPACITY}
      />
      <NavyFade edge="bottom" fadeHeight={fadeHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  widePhoto: { flex: 1 },
});
