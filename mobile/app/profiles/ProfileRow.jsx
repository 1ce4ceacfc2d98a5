import { useNavigation } from '@react-navigation/native';

import UserRow from '../../components/UserRow';
import { joinDetails } from '../../utils/text';
import { useCatalog } from '../catalog/queries';

/**
 * A user and their role, which opens their public profile.
 *
 * @param {object} props Other props go to `UserRow`.
 * @param {import('../../services/api/schema').UserSummary} props.user
 * @param {string} [props.detail] Follows the role.
 */
export default function ProfileRow({ user, detail, ...rowProps }) {
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  return (
    <UserRow
      user={user}
      subtitle={joinDetails(getRoleLabel(user.roles[0]), detail)}
      onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
      {...rowProps}
    />
  );
}
