import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Field } from '../../../components/form';
import IconButton from '../../../components/IconButton';
import EarlierVesselRow from '../EarlierVesselRow';
import EarlierVesselSheet from './EarlierVesselSheet';

const MAX_VESSEL_COUNT = 30;

/** @param {import('../../../components/form/Field').FieldProps} props */
export default function EarlierVesselsField({ control, name, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [primaryRole] = useWatch({ control, name: 'roles' });
  // The index after the last vessel stands for a new one.
  const [editedIndex, setEditedIndex] = useState(null);
  const vessels = field.value;
  const omitVessel = (omittedIndex) => vessels.filter((_, index) => index !== omittedIndex);

  function handleSave(vessel) {
    field.onChange(
      [vessel, ...omitVessel(editedIndex)].sort((first, second) => second.endYear - first.endYear),
    );
    setEditedIndex(null);
  }

  return (
    <Field optional label={label} hint={t('profiles.vessels.hint')} error={fieldState.error?.message}>
      {vessels.length > 0 ? (
        <Card divided>
          {vessels.map((vessel, index) => (
            <EarlierVesselRow
              key={index}
              vessel={vessel}
              onPress={() => setEditedIndex(index)}
              action={
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('common.removeItem', { label: vessel.name })}
                  onPress={() => field.onChange(omitVessel(index))}
                  style={styles.remove}
                />
              }
            />
          ))}
        </Card>
      ) : null}
      {vessels.length < MAX_VESSEL_COUNT ? (
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t('profiles.vessels.add')}
          onPress={() => setEditedIndex(vessels.length)}
        />
      ) : null}
      {editedIndex === null ? null : (
        <EarlierVesselSheet
          vessel={vessels[editedIndex] ?? { role: primaryRole }}
          onSave={handleSave}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -10 },
});
