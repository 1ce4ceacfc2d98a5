import Card from '../../../components/Card';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ProfileSwitchRow from '../ProfileSwitchRow';
import { useAvailability } from '../queries';
import AvailabilityEditor from './AvailabilityEditor';
import AvailabilitySkeleton from './AvailabilitySkeleton';

/** @param {{header: React.ReactElement}} props The profile editor's header. */
export default function AvailabilityTab({ header }) {
  const query = useAvailability();
  return (
    <Screen scroll header={header} onRefresh={query.refetch}>
      <Card divided>
        <ProfileSwitchRow field="online" />
        <ProfileSwitchRow field="hidden" />
      </Card>
      <QueryView query={query} skeleton={<AvailabilitySkeleton />}>
        {(availability) => <AvailabilityEditor availability={availability} />}
      </QueryView>
    </Screen>
  );
}
