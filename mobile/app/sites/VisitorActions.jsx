import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import OnlineButton from '../../components/OnlineButton';
import { useUserId } from '../../stores/session';
import CheckOutButton from './CheckOutButton';
import { useRestoreVisitor } from './mutations';
import { useContactActions } from './useContactActions';
import { useOpenCheckInScreen } from './useOpenCheckInScreen';

/** @param {{visitor: import('../../services/api/schema').VisitorDetail}} props */
export default function VisitorActions({ visitor }) {
  const { t } = useTranslation();
  const { name, phone, siteId, openCheckIn } = visitor;
  const viewerId = useUserId();
  const { callVisitor, messageVisitor } = useContactActions();
  const openCheckInScreen = useOpenCheckInScreen();
  const restoreVisitor = useRestoreVisitor(siteId);
  const canMessage = visitor.userId ? visitor.userId !== viewerId : phone !== '';

  function renderMainButton() {
    if (openCheckIn) return <CheckOutButton siteId={siteId} checkIn={openCheckIn} />;
    if (visitor.archived) {
      return (
        <OnlineButton
          size="small"
          variant="outline"
          icon="arrow-undo-outline"
          label={t('sites.visitors.restore')}
          loading={restoreVisitor.isPending}
          onPress={() => restoreVisitor.mutate(visitor.id)}
        />
      );
    }
    return (
      <OnlineButton
        size="small"
        icon="log-in-outline"
        label={t('sites.checkIn.action')}
        aria-label={t('sites.checkIn.actionWithName', { name })}
        onPress={() => openCheckInScreen(visitor)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.mainButton}>{renderMainButton()}</View>
      <IconButton
        variant="secondary"
        icon="call-outline"
        label={t('sites.visitors.call', { name })}
        disabled={!phone}
        onPress={() => callVisitor(visitor)}
      />
      <IconButton
        variant="secondary"
        icon="chatbubble-outline"
        label={t('sites.visitors.message', { name })}
        disabled={!canMessage}
        onPress={() => messageVisitor(visitor)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 12 },
  mainButton: { flex: 1 },
});
