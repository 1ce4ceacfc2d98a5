import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MetaItem from '../../components/MetaItem';
import OnlineButton from '../../components/OnlineButton';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import UserRow from '../../components/UserRow';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useRegisterExpectedVisitor } from './mutations';
import { useOpenCheckInScreen } from './useOpenCheckInScreen';

/** @param {{siteId: string, expectedVisitor: import('../../services/api/schema').ExpectedVisitor}} props */
export default function ExpectedVisitorRow({ siteId, expectedVisitor }) {
  const { t } = useTranslation();
  const { contractId, user, title, startDate, endDate, expectedToday, documentTypes } = expectedVisitor;
  const registerVisitor = useRegisterExpectedVisitor(siteId);
  const openCheckInScreen = useOpenCheckInScreen();

  const action = expectedToday ? (
    <OnlineButton
      size="small"
      label={t('sites.checkIn.action')}
      aria-label={t('sites.expected.checkIn', { name: user.name })}
      loading={registerVisitor.isPending}
      onPress={() => registerVisitor.mutate(contractId, { onSuccess: openCheckInScreen })}
    />
  ) : (
    <Pill label={t('sites.expected.upcoming')} />
  );

  return (
    <View style={styles.row}>
      <UserRow
        user={user}
        subtitle={joinDetails(title, formatDateRange(startDate, endDate))}
        action={action}
      />
      {documentTypes.length > 0 ? (
        <PillRow>
          {documentTypes.map((type) => (
            <Pill key={type} tone="success" icon="checkmark-circle" label={type} />
          ))}
        </PillRow>
      ) : (
        <MetaItem icon="document-text-outline" label={t('sites.expected.noCredentials')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 12 },
});
