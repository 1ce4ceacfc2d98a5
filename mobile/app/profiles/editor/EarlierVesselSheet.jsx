import { useTranslation } from 'react-i18next';
import { number, object, ref, string } from 'yup';

import Button from '../../../components/Button';
import {
  createIntegerRule,
  createMessage,
  FieldRow,
  SelectField,
  shortTextRule,
  TextField,
  useCatalogOptions,
  useGuardedClose,
  useValidatedForm,
} from '../../../components/form';
import Sheet from '../../../components/Sheet';
import { MAX_LENGTH_METERS } from '../../../config/limits';
import { getServerNow } from '../../../services/serverClock';

const MIN_YEAR = 1950;
const EMPTY_VESSEL = { name: '', role: '', lengthMeters: '', startYear: '', endYear: '' };

const yearMessage = createMessage('profiles.vessels.invalidYear');
const yearRule = number()
  .typeError(yearMessage)
  .integer(yearMessage)
  .test('range', yearMessage, (year) => year >= MIN_YEAR && year <= getServerNow().getFullYear());

const schema = object({
  name: shortTextRule.required(),
  role: string().required(),
  lengthMeters: createIntegerRule(1, MAX_LENGTH_METERS),
  startYear: yearRule,
  endYear: yearRule.min(ref('startYear'), createMessage('profiles.vessels.endBeforeStart')),
});

/**
 * @param {object} props
 * @param {Partial<import('../../../services/api/schema').EarlierVessel>} props.vessel The initial values.
 * @param {(vessel: import('../../../services/api/schema').EarlierVessel) => void} props.onSave
 * @param {() => void} props.onClose
 */
export default function EarlierVesselSheet({ vessel, onSave, onClose }) {
  const { t } = useTranslation();
  const roleOptions = useCatalogOptions('roles');
  const { control, formState, handleSubmit } = useValidatedForm(schema, { ...EMPTY_VESSEL, ...vessel });
  const { isDirty } = formState;
  const yearProps = { control, inputMode: 'numeric', maxLength: 4 };

  const handleClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      visible
      onClose={handleClose}
      title={t('profiles.vessels.sheetTitle')}
      footer={<Button label={t('common.done')} onPress={handleSubmit(onSave)} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('profiles.vessels.name')}
        placeholder={t('profiles.vessels.namePlaceholder')}
        autoCapitalize="words"
      />
      <SelectField control={control} name="role" label={t('profiles.vessels.role')} options={roleOptions} />
      <FieldRow>
        <TextField name="startYear" label={t('profiles.vessels.startYear')} {...yearProps} />
        <TextField name="endYear" label={t('profiles.vessels.endYear')} {...yearProps} />
      </FieldRow>
      <TextField
        optional
        control={control}
        name="lengthMeters"
        label={t('profiles.vessels.length')}
        inputMode="numeric"
      />
    </Sheet>
  );
}
