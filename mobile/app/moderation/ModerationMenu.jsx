import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import { useModerationActions } from './useModerationActions';

/**
 * A "More actions" button whose sheet ends with Report and Block.
 *
 * @param {object} props Other props go to `useModerationActions`.
 * @param {object[]} [props.actions] The screen's own `ActionSheet` entries.
 * @param {object} [props.buttonProps] Props of the `IconButton`.
 */
export default function ModerationMenu({ actions = [], buttonProps, ...target }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const allActions = [...actions.filter(Boolean), ...useModerationActions(target)];
  if (allActions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.moreActions')}
        actions={allActions}
      />
    </>
  );
}
