import { View } from 'react-native';

import Icon from '../../components/Icon';
import RemoteImage from '../../components/RemoteImage';
import Waves from '../../components/Waves';
import { createStyles } from '../../context/ThemeContext';

/** @param {{organization: import('../../services/api/schema').OrganizationSummary, style?: object}} props */
export default function OrganizationCover({ organization, style }) {
  const styles = useStyles();
  const { photoUrl, name, kind } = organization;
  if (photoUrl) return <RemoteImage path={photoUrl} label={name} style={[styles.photo, style]} />;

  return (
    <View style={[styles.emblem, style]}>
      <Waves opacity={0.3} />
      <Icon name={kind === 'company' ? 'business-outline' : 'boat-outline'} size={44} color="accent" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { width: '100%', aspectRatio: 2 },
  emblem: {
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.navyFill,
  },
}));
