import { View } from 'react-native';

import Text from '../../components/Text';
import Waves from '../../components/Waves';
import { createStyles } from '../../context/ThemeContext';
import { getAvatarTint } from '../../utils/avatars';
import { getInitials } from '../../utils/names';

/** @param {{community: import('../../services/api/schema').CommunitySummary}} props */
export default function CommunityTile({ community }) {
  const styles = useStyles();
  const { background, foreground } = getAvatarTint(community.id);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
      <Waves height={16} fill={foreground} />
      <Text variant="headline" weight="bold" allowFontScaling={false} style={{ color: foreground }}>
        {getInitials(community.name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 6,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
}));
