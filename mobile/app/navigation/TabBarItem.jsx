import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CountBadge from '../../components/CountBadge';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useUnreadCounts } from '../../context/UnreadCountsContext';
import { TAB_ICONS } from './routes';

/** @param {{routeName: string, isFocused: boolean, onPress: () => void}} props */
export default function TabBarItem({ routeName, isFocused, onPress }) {
  const { t } = useTranslation();
  const unreadCounts = useUnreadCounts();
  const count = routeName === 'Messages' ? unreadCounts.messages : 0;
  const label = t(`navigation.routes.${routeName}`);
  const color = isFocused ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('navigation.withUnread', { label, count }) : label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon
          name={isFocused ? TAB_ICONS[routeName] : `${TAB_ICONS[routeName]}-outline`}
          size={24}
          color={color}
        />
        <CountBadge count={count} ringed style={styles.badge} />
      </View>
      <Text
        variant="micro"
        weight={isFocused ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, minHeight: 48, alignItems: 'center', gap: 2, paddingTop: 6 },
  badge: { position: 'absolute', top: -5, left: 15 },
});
