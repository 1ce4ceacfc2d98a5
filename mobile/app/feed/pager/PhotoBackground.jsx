import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import RemoteImage from '../../../components/RemoteImage';
import HeaderScrim from './HeaderScrim';
import NavyFade, { SCRIM_OPACITY } from './NavyFade';
import { useHeaderInset } from './useHeaderInset';

/**
 * A portrait photo fills the page behind the header and the byline. Any other is shown whole between them,
 * over a blurred copy.
 *
 * @param {{path: string, label: string, pageHeight: number}} props
 */
export default function PhotoBackground({ path, label, pageHeight }) {
  const headerInset = useHeaderInset();
  const [aspectRatio, setAspectRatio] = useState(null);
  const isWide = aspectRatio !== null && aspectRatio >= 1;
  const bylineOverlap = pageHeight / 7;
  const fadeHeight = pageHeight / (isWide ? 14 : 7);

  return (
    <View
      style={[
        styles.background,
        { bottom: -bylineOverlap, paddingTop: headerInset, paddingBottom: bylineOverlap },
      ]}
    >
      {isWide ? (
        <RemoteImage path={path} blurRadius={30} style={[StyleSheet.absoluteFill, styles.blurredCopy]} />
      ) : null}
      <RemoteImage
        path={path}
        label={label}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={isWide ? { width: '100%', aspectRatio } : StyleSheet.absoluteFill}
      />
      <HeaderScrim fadeHeight={fadeHeight} />
      <NavyFade
        edge="bottom"
        solidHeight={bylineOverlap}
        fadeHeight={fadeHeight * 0.75}
        opacity={SCRIM_OPACITY}
      />
      <NavyFade edge="bottom" fadeHeight={bylineOverlap} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  blurredCopy: { opacity: 0.3 },
});
