import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { formatRelativeTime } from '../../utils/dates';
import ProfileRow from '../profiles/ProfileRow';
import { useChangeConnection } from './queries';

/** @param {{user: import('../../services/api/schema').ConnectedUser}} props */
export default function RequestRow({ user }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useChangeConnection(user.id);
  const pendingAction = isPending ? variables : null;
  const detail = formatRelativeTime(user.since);

  function renderButton(labelKey, action, variant) {
    return (
      <Button
        size="small"
        variant={variant}
        label={t(`network.requests.${labelKey}`)}
        aria-label={t(`network.requests.${labelKey}User`, { name: user.name })}
        loading={pendingAction === action}
        disabled={isPending ? pendingAction !== action : false}
        onPress={() => mutate(action)}
      />
    );
  }

  if (user.status === 'sent')
    return <ProfileRow user={user} detail={detail} action={renderButton('cancel', 'delete', 'outline')} />;

  return (
    <>
      <ProfileRow chevron user={user} detail={detail} />
      <ButtonRow style={styles.buttons}>
        {renderButton('decline', 'delete', 'secondary')}
        {renderButton('accept', 'accept', 'primary')}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingBottom: 14, paddingLeft: 56 },
});
