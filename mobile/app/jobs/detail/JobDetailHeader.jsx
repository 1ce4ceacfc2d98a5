import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Header from '../../../components/Header';
import ModerationMenu from '../../moderation/ModerationMenu';
import SaveJobButton from '../../saved/SaveJobButton';
import { useOwnJobActions } from '../useOwnJobActions';

/**
 * Buttons that float over the hero picture, and a regular header once the picture has scrolled away.
 *
 * @param {object} props
 * @param {'overlay'|'surface'} props.tone With `overlay`, `Screen` floats the header over the body in both forms.
 * @param {import('../../../services/api/schema').JobDetail} props.job
 * @param {boolean} props.isOwn
 * @param {boolean} props.isCollapsed
 */
export default function JobDetailHeader({ tone, job, isOwn, isCollapsed }) {
  const navigation = useNavigation();
  const ownActions = useOwnJobActions(job, navigation.goBack);
  const buttonProps = isCollapsed ? null : { variant: 'floating', style: styles.floatingButton };
  const actions = (
    <>
      {isOwn ? null : <SaveJobButton jobId={job.id} {...buttonProps} />}
      <ModerationMenu
        targetType="job"
        targetId={job.id}
        author={job.employer}
        onBlocked={navigation.goBack}
        actions={isOwn ? ownActions : []}
        buttonProps={buttonProps}
      />
    </>
  );

  return isCollapsed ? (
    <Header title={job.title} actions={actions} />
  ) : (
    <Header tone={tone} statusBarStyle="dark" actions={actions} />
  );
}

const styles = StyleSheet.create({
  floatingButton: { marginRight: 8 },
});
