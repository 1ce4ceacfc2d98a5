import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import Waves from '../../../components/Waves';
import { useTheme } from '../../../context/ThemeContext';

/** Fills a page's hero with a sky that ends in navy waves. */
export default function SeaBackground() {
  const { colors } = useTheme();
  return (
    <>
      <LinearGradient colors={[`${colors.wave}00`, `${colors.wave}A6`]} style={StyleSheet.absoluteFill} />
      <Waves height={84} fill={colors.navy} opacity={0.3} />
      <Waves height={32} fill={colors.navy} opacity={1} />
    </>
  );
}
