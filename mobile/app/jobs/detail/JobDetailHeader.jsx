import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Header from '../../../components/Header';
import ModerationMenu from '../../moderation/ModerationMenu';
import { useOwnJobActions } from '../useOwnJobActions';

/**
 * Buttons that float over the hero picture, and a regular header once the picture has scrolled away.
 *
 * @param {object} props
 * @param {'overlay'} props.tone `Screen` reads it to float the header over the body in both forms.
 * @param {import('../../../services/api/schema').JobDetail} props.job
 * @param {boolean} props.isOwn
 * @param {boolean} props.isCollapsed
 */
export default function JobDetailHeader({ tone, job, isOwn, isCollapsed }) {
  const navigation = useNavigation();
  const ownActions = useOwnJobActions(job, navigation.goBack);
  const menu = (
    <ModerationMenu
      targetType="job"
      targetId={job.id}
      author={job.employer}
      onBlocked={navigation.goBack}
      actions={isOwn ? ownActions : []}
      buttonProps={isCollapsed ? null : { variant: 'floating', style: styles.floatingButton }}
    />
  );

  return isCollapsed ? (
    <Header title={job.title} actions={menu} />
  ) : (
    <Header tone={tone} statusBarStyle="dark" actions={menu} />
  );
}

const styles = StyleSheet.create({
  floatingButton: { marginRight: 8 },
});
