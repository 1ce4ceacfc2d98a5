import i18n from '../../locales';
import { formatDate } from '../../utils/dates';

/** @typedef {import('../../services/api/schema').OwnCredential} OwnCredential */

/** @returns {'pending' | 'approved' | 'expiring' | 'rejected' | 'expired'} */
export function getCredentialStatus({ state, expiresSoon }) {
  return state === 'approved' && expiresSoon ? 'expiring' : state;
}

/** Returns the line under a credential's name, such as "31 May · 21 days left". */
export function describeCredential(credential) {
  const { expiry, daysLeft, submittedAt, reviewedAt, replacesId } = credential;
  const translate = (key, date) => i18n.t(`credentials.details.${key}`, { date: formatDate(date) });
  switch (getCredentialStatus(credential)) {
    case 'pending':
      return translate(replacesId ? 'renewalSent' : 'sent', submittedAt);
    case 'rejected':
      return translate('reviewed', reviewedAt);
    case 'expired':
      return translate('expired', expiry);
    case 'expiring':
      return i18n.t('credentials.details.daysLeft', { date: formatDate(expiry), count: daysLeft });
    default:
      return expiry ? translate('expires', expiry) : i18n.t('credentials.details.noExpiry');
  }
}

/**
 * Returns the credentials that need a new upload: the rejected ones, and the expiring or expired ones whose
 * type has no other credential that is pending, or approved and not expiring.
 *
 * @param {OwnCredential[]} credentials
 */
export function listCredentialsNeedingUpload(credentials) {
  const coveredTypes = credentials
    .filter((credential) => ['pending', 'approved'].includes(getCredentialStatus(credential)))
    .map(({ type }) => type);
  return credentials.filter(({ state, type }) => state === 'rejected' || !coveredTypes.includes(type));
}

/** Returns the action that opens the upload form for a renewal or a correction of `credential`. */
export function createReplaceAction(credential, navigation) {
  const isRenewal = ['approved', 'expired'].includes(credential.state);
  const params = { replacesId: credential.id, type: credential.type };
  return {
    label: i18n.t(isRenewal ? 'credentials.actions.renew' : 'credentials.actions.replace'),
    icon: isRenewal ? 'cloud-upload-outline' : 'camera-outline',
    onPress: () =>
      navigation.navigate(
        'UploadCredential',
        isRenewal || !credential.expiry ? params : { ...params, expiry: credential.expiry },
      ),
  };
}
