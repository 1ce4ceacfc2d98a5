import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/OverlayContext';

export function useContactActions() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const navigation = useNavigation();
  const showToast = useToast();

  async function callVisitor({ phone }) {
    if (!(await links.openDialer(phone)))
      showToast(t('sites.visitors.callFailed', { phone }), { tone: 'error' });
  }

  async function messageVisitor({ userId, phone }) {
    if (userId) {
      navigation.navigate('Chat', { userId });
    } else if (!(await links.openSmsComposer(phone))) {
      showToast(t('sites.visitors.messageFailed', { phone }), { tone: 'error' });
    }
  }

  return { callVisitor, messageVisitor };
}
