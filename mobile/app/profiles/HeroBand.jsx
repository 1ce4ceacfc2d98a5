import { View } from 'react-native';

import Waves from '../../components/Waves';
import { Backdrop, createStyles } from '../../context/ThemeContext';

/** The first child of a scrolling screen with a navy header. It extends through the screen's padding. */
export default function HeroBand({ children }) {
  const styles = useStyles();
  return (
    <Backdrop color="navy">
      <View style={styles.band}>
        <Waves height={96} />
        {children}
      </View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  band: {
    gap: 22,
    marginTop: -spacing.gutter,
    marginHorizontal: -spacing.gutter,
    marginBottom: 4,
    paddingTop: 10,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 20,
    backgroundColor: colors.navy,
  },
}));
