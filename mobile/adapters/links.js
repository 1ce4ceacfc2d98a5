import * as Linking from 'expo-linking';

/**
 * `canOpenURL` is false for `tel:` on Android, so the rejection of `openURL` is the only reliable signal.
 *
 * @returns {Promise<boolean>} Whether an app handled `url`.
 */
function openUrl(url) {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

function stripPhoneFormatting(phone) {
  return phone.replace(/[^\d+]/g, '');
}

export default {
  openUrl,
  openDialer: (phone) => openUrl(`tel:${stripPhoneFormatting(phone)}`),
  openSmsComposer: (phone) => openUrl(`sms:${stripPhoneFormatting(phone)}`),
  openSettings: () => Linking.openSettings(),
};
