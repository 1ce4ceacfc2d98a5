import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Avatar from '../../components/Avatar';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import UserName from '../../components/UserName';
import { Backdrop, createStyles } from '../../context/ThemeContext';
import { useCurrentUser, useSwitchMode } from '../auth/queries';
import { useCatalog } from '../catalog/queries';
import LevelProgress from '../rewards/LevelProgress';

/** @param {{onProfilePress: () => void}} props */
export default function SideMenuHeader({ onProfilePress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id, mode, profile } = useCurrentUser();
  const { getRoleLabel } = useCatalog();
  const switchMode = useSwitchMode();
  const port = profile.currentPort ?? profile.homePort;
  const modeOptions = [
    { value: 'crew', label: t('navigation.modes.crew'), icon: 'boat-outline' },
    { value: 'employer', label: t('navigation.modes.employer'), icon: 'briefcase-outline' },
  ];

  return (
    <Backdrop color="navy">
      <View style={[styles.header, { paddingTop: insets.top + 14 }]}>
        <Touchable role="link" onPress={onProfilePress} style={styles.identity}>
          <Avatar user={{ id, ...profile }} size={56} />
          <View style={styles.name}>
            <UserName user={profile} variant="title" numberOfLines={2} />
            <Text variant="meta" color="textSecondary" numberOfLines={1}>
              {t('navigation.roleAndPort', { role: getRoleLabel(profile.roles[0]), port: port.name })}
            </Text>
          </View>
        </Touchable>
        <LevelProgress />
        <SegmentedControl
          label={t('navigation.mode')}
          options={modeOptions}
          value={switchMode.isPending ? switchMode.variables : mode}
          onChange={switchMode.mutate}
        />
      </View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: 14, paddingHorizontal: 20, paddingBottom: 18, backgroundColor: colors.navy },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
}));
