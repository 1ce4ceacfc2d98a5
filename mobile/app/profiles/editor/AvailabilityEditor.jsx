import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import SectionHeader from '../../../components/SectionHeader';
import { formatDateRange } from '../../../utils/dates';
import { useUpdateAvailability } from '../queries';
import AvailabilityCalendar from './AvailabilityCalendar';

/** @param {{availability: import('../../../services/api/schema').Availability}} props Changes save at once. */
export default function AvailabilityEditor({ availability }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateAvailability();
  const ranges = update.isPending ? update.variables : availability.ranges;
  const { bookings } = availability;

  return (
    <>
      <SectionHeader title={t('profiles.availability.title')}>
        <PillRow>
          <Pill tone="primary" label={t('profiles.availability.free')} />
          <Pill tone="warning" label={t('profiles.availability.booked')} />
        </PillRow>
      </SectionHeader>
      <AvailabilityCalendar
        ranges={ranges}
        bookings={bookings}
        onAddRange={(range) => update.mutate([...ranges, range])}
      />
      {ranges.length + bookings.length > 0 ? (
        <Card divided>
          {ranges.map((range, index) => {
            const label = formatDateRange(range.start, range.end);
            return (
              <ListRow
                key={index}
                leading={<IconTile icon="calendar-clear-outline" />}
                title={label}
                subtitle={t('profiles.availability.openToWork')}
                action={
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    label={t('common.removeItem', { label })}
                    onPress={() => update.mutate(ranges.filter((other) => other !== range))}
                    style={styles.remove}
                  />
                }
              />
            );
          })}
          {bookings.map(({ contractId, title, start, end }) => (
            <ListRow
              key={contractId}
              chevron
              leading={<IconTile icon="briefcase-outline" tone="warning" />}
              title={formatDateRange(start, end)}
              subtitle={t('profiles.availability.bookedFor', { title })}
              onPress={() => navigation.navigate('ContractDetail', { contractId })}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -10 },
});
