import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import LegalLinkRow from '../settings/LegalLinkRow';

/** @param {{visible: boolean, onAccept: () => void, onClose: () => void}} props */
export default function TermsSheet({ visible, onAccept, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('onboarding.terms.title')}
      footer={<Button label={t('onboarding.terms.accept')} onPress={onAccept} />}
    >
      <Text color="textSecondary">{t('onboarding.terms.message')}</Text>
      <Card divided>
        <LegalLinkRow name="terms" />
        <LegalLinkRow name="privacy" />
      </Card>
    </Sheet>
  );
}
