import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { useCatalog } from '../catalog/queries';
import CredentialActions from './CredentialActions';
import { describeCredential, getCredentialStatus } from './credentialStatus';
import LicenseTile from './LicenseTile';

const STATUS_PILLS = {
  pending: { tone: 'neutral', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  expiring: { tone: 'warning', icon: 'alert-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  expired: { tone: 'danger', icon: 'alert-circle' },
};

/** @param {{credential: import('./credentialStatus').OwnCredential}} props */
export default function CredentialRow({ credential }) {
  const { t } = useTranslation();
  const { getFullLicenseLabel } = useCatalog();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const status = getCredentialStatus(credential);
  const detail = describeCredential(credential);

  return (
    <>
      <ListRow
        leading={<LicenseTile code={credential.type} tone={STATUS_PILLS[status].tone} />}
        title={getFullLicenseLabel(credential.type)}
        subtitle={credential.pinned ? t('credentials.details.pinned', { detail }) : detail}
        trailing={<Pill label={t(`credentials.states.${status}`)} {...STATUS_PILLS[status]} />}
        onPress={() => setIsMenuOpen(true)}
      />
      <CredentialActions credential={credential} visible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
