import { View } from 'react-native';

import Icon from '../../../components/Icon';
import { createStyles } from '../../../context/ThemeContext';

const MARKER_ICONS = { done: 'checkmark', flagged: 'flag', stopped: 'close' };

/** @param {{marker: 'done'|'current'|'upcoming'|'flagged'|'stopped'}} props */
export default function TimelineMarker({ marker }) {
  const styles = useStyles();
  const icon = MARKER_ICONS[marker];
  return (
    <View style={[styles.marker, styles[marker]]}>
      {icon ? <Icon name={icon} size={13} color="onPrimary" /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: 6, borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primarySoft}` },
  upcoming: { borderWidth: 1, borderColor: colors.borderStrong },
  flagged: { backgroundColor: colors.danger },
  stopped: { backgroundColor: colors.textTertiary },
}));
