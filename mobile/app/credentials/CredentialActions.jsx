import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet';
import { useConfirm } from '../../context/OverlayContext';
import { useCatalog } from '../catalog/queries';
import { createReplaceAction } from './credentialStatus';
import DocumentSheet from './DocumentSheet';
import { useCredentials, useDeleteCredential, useSetCredentialPinned } from './queries';

/** @param {{credential: import('./credentialStatus').OwnCredential, visible: boolean, onClose: () => void}} props */
export default function CredentialActions({ credential, visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { getLicense, getFullLicenseLabel } = useCatalog();
  const credentials = useCredentials().data;
  const deleteCredential = useDeleteCredential();
  const setPinned = useSetCredentialPinned();
  const [isDocumentOpen, setIsDocumentOpen] = useState(false);
  const label = getFullLicenseLabel(credential.type);

  async function handleDelete() {
    const approvedIds = credentials.filter(
      ({ type, state }) => state === 'approved' && getLicense(type)?.group === 'id',
    );
    const isLastId = approvedIds.length === 1 && approvedIds[0].id === credential.id;
    const isConfirmed = await confirm({
      title: t('credentials.delete.title', { label }),
      message: t(isLastId ? 'credentials.delete.lastIdMessage' : 'credentials.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteCredential.mutate(credential.id);
  }

  const actions = [
    { label: t('credentials.actions.view'), icon: 'eye-outline', onPress: () => setIsDocumentOpen(true) },
    createReplaceAction(credential, navigation),
    credential.pinnable && {
      label: t(credential.pinned ? 'credentials.actions.unpin' : 'credentials.actions.pin'),
      description: credential.pinned ? undefined : t('credentials.actions.pinHint'),
      icon: 'pin-outline',
      onPress: () => setPinned.mutate({ credentialId: credential.id, pinned: !credential.pinned }),
    },
    { label: t('common.delete'), icon: 'trash-outline', destructive: true, onPress: handleDelete },
  ];

  return (
    <>
      <ActionSheet visible={visible} onClose={onClose} title={label} actions={actions} />
      {isDocumentOpen ? (
        <DocumentSheet credential={credential} title={label} onClose={() => setIsDocumentOpen(false)} />
      ) : null}
    </>
  );
}
