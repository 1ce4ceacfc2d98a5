import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { DateField, Field, FieldRow, TextField } from '../../components/form';
import IconButton from '../../components/IconButton';
import { MAX_DOCUMENT_COUNT } from './schemas';

/**
 * Edits the `documents` array of `{type, expiry}`.
 *
 * @param {{control: import('react-hook-form').Control}} props
 */
export default function DocumentsField({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'documents' });
  const suggestedTypes = t('sites.visitorForm.commonDocuments', { returnObjects: true }).filter(
    (type) => !fields.some((field) => field.type === type),
  );
  const addDocument = (type) => append({ type, expiry: null }, { shouldFocus: type === '' });

  return (
    <>
      {fields.map((field, index) => {
        const label = t('sites.visitorForm.document', { number: index + 1 });
        return (
          <View key={field.id} style={styles.row}>
            <View style={styles.fields}>
              <FieldRow>
                <TextField control={control} name={`documents.${index}.type`} label={label} />
                <DateField
                  optional
                  control={control}
                  name={`documents.${index}.expiry`}
                  label={t('sites.visitorForm.expiry')}
                  placeholder={t('sites.visitorForm.noExpiry')}
                />
              </FieldRow>
            </View>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.removeItem', { label })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          </View>
        );
      })}
      {fields.length < MAX_DOCUMENT_COUNT ? (
        <Field label={t('sites.visitorForm.addDocument')}>
          <ChipRow>
            {suggestedTypes.map((type) => (
              <Chip key={type} icon="add" label={type} onPress={() => addDocument(type)} />
            ))}
            <Chip icon="add" label={t('sites.visitorForm.otherDocument')} onPress={() => addDocument('')} />
          </ChipRow>
        </Field>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fields: { flex: 1 },
  removeButton: { marginTop: 29, marginRight: -14 },
});
