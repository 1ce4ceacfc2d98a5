import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';
import { APPLICATION_STATUSES } from './applicationStatus';

/** @param {{status: keyof typeof APPLICATION_STATUSES}} props Other props go to `Pill`. */
export default function ApplicationStatusPill({ status, ...pillProps }) {
  const { t } = useTranslation();
  return (
    <Pill label={t(`applications.statuses.${status}`)} {...APPLICATION_STATUSES[status]} {...pillProps} />
  );
}
