import { View } from 'react-native';

import { createStyles } from '../context/ThemeContext';

/** @param {{vertical?: boolean, style?: object}} props */
export default function Divider({ vertical = false, style }) {
  const styles = useStyles();
  return <View style={[vertical ? styles.vertical : styles.horizontal, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  horizontal: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
