import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionSheet from '../../components/ActionSheet';
import Button from '../../components/Button';
import Divider from '../../components/Divider';
import { FieldMessage, TextField } from '../../components/form';
import IconButton from '../../components/IconButton';
import SectionHeader from '../../components/SectionHeader';
import { MAX_RULE_COUNT } from './schemas';

/**
 * Edits and orders the `rules` array of `{text}`.
 *
 * @param {{control: import('react-hook-form').Control}} props
 */
export default function RulesField({ control }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'rules' });
  const [menuIndex, setMenuIndex] = useState(null);
  const getLabel = (index) => t('sites.editor.rule', { number: index + 1 });

  function getMenuActions(index) {
    return [
      index > 0 && {
        icon: 'arrow-up',
        label: t('sites.editor.moveUp'),
        onPress: () => move(index, index - 1),
      },
      index < fields.length - 1 && {
        icon: 'arrow-down',
        label: t('sites.editor.moveDown'),
        onPress: () => move(index, index + 1),
      },
      { icon: 'trash-outline', label: t('common.remove'), destructive: true, onPress: () => remove(index) },
    ];
  }

  return (
    <>
      <Divider />
      <View>
        <SectionHeader title={t('sites.editor.rules')} detail={t('common.optional')} />
        <FieldMessage hint={t('sites.editor.rulesHint')} />
      </View>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          multiline
          inputStyle={styles.input}
          control={control}
          name={`rules.${index}.text`}
          label={getLabel(index)}
          placeholder={t('sites.editor.rulePlaceholder')}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              color="textSecondary"
              label={t('sites.editor.ruleMenu', { number: index + 1 })}
              onPress={() => setMenuIndex(index)}
              style={styles.menuButton}
            />
          }
        />
      ))}
      {fields.length < MAX_RULE_COUNT ? (
        <Button
          size="small"
          variant="secondary"
          icon="add"
          label={t('sites.editor.addRule')}
          onPress={() => append({ text: '' })}
        />
      ) : null}
      {menuIndex === null ? null : (
        <ActionSheet
          visible
          onClose={() => setMenuIndex(null)}
          title={getLabel(menuIndex)}
          actions={getMenuActions(menuIndex)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68 },
  menuButton: { marginRight: -10, marginLeft: -6 },
});
