import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FieldRow, SwitchField, TextField } from '../../components/form';
import { ORGANIZATION_KINDS, VESSEL_TYPES } from './organizationForm';

/** @param {{control: import('react-hook-form').Control}} props The control of an `organizationSchema` form. */
export default function OrganizationFormFields({ control }) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('organizations.form.kind')}
        options={ORGANIZATION_KINDS.map((value) => ({ value, label: t(`organizations.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('organizations.form.name')}
        placeholder={t(`organizations.form.namePlaceholder.${kind}`)}
        autoCapitalize="words"
      />
      {kind === 'vessel' ? (
        <>
          <ChoiceField
            control={control}
            name="vesselType"
            label={t('organizations.form.vesselType')}
            options={VESSEL_TYPES.map((value) => ({ value, label: t(`organizations.vesselTypes.${value}`) }))}
          />
          <FieldRow>
            <TextField
              optional
              control={control}
              name="lengthMeters"
              label={t('organizations.form.length')}
              inputMode="numeric"
            />
            <TextField
              optional
              control={control}
              name="flag"
              label={t('organizations.form.flag')}
              autoCapitalize="words"
            />
          </FieldRow>
          <SwitchField
            control={control}
            name="commercial"
            label={t('organizations.form.commercial')}
            hint={t('organizations.form.commercialHint')}
          />
        </>
      ) : null}
    </>
  );
}
