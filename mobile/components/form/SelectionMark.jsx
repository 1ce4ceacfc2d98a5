import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import Icon from '../Icon';

/** @param {{selected: boolean, shape?: 'round' | 'square'}} props Round is a radio; square is a checkbox. */
export default function SelectionMark({ selected, shape = 'round' }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], selected && styles.selected]}>
      {selected ? <Icon name="checkmark-sharp" size={15} color="onPrimary" /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  round: { width: 20, height: 20, borderRadius: radii.round },
  square: { width: 22, height: 22, borderRadius: 6 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
