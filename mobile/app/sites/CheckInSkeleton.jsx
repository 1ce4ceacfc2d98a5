import { useTranslation } from 'react-i18next';

import ChipRow from '../../components/ChipRow';
import { Field } from '../../components/form';
import Skeleton from '../../components/Skeleton';

const CHIP_WIDTHS = [104, 82, 86];

export default function CheckInSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('sites.checkIn.site')}>
        <Skeleton height={48} />
      </Field>
      <Field label={t('sites.checkIn.visitor')}>
        <Skeleton height={48} />
      </Field>
      <Field label={t('sites.checkIn.role')}>
        <ChipRow>
          {CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={36} radius={18} />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('sites.editor.rules')}>
        <Skeleton height={196} />
      </Field>
      <Skeleton height={68} />
    </>
  );
}
