import { View } from 'react-native';

import { TONES } from '../config/theme';
import { createStyles, useTheme } from '../context/ThemeContext';
import Icon from './Icon';

/** @param {{icon: string, tone?: keyof typeof TONES, size?: number, style?: object}} props */
export default function IconTile({ icon, tone = 'primary', size = 40, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
}));
