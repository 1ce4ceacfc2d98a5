import { useNavigation } from '@react-navigation/native';

import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';

/** @param {{community: import('../../services/api/schema').CommunitySummary}} props */
export default function CommunityLink({ community }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Community', { communityId: community.id })}
      style={styles.link}
    >
      <Pill tone="primary" icon="people" label={community.name} />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  link: {
    maxWidth: '100%',
    minHeight: spacing.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -8,
  },
}));
