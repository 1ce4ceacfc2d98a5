import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';

/**
 * Opens the offer or the contract that an application has led to.
 *
 * @param {object} props Other props go to `Button`.
 * @param {import('../../services/api/schema').ApplicationSummary} props.application
 * @param {'fund'} [props.action] The action whose sheet starts open.
 */
export default function ContractButton({ application: { hired, contractId }, action, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t(hired ? 'applications.viewContract' : 'applications.viewOffer')}
      onPress={() => navigation.navigate('ContractDetail', { contractId, action })}
      {...buttonProps}
    />
  );
}
