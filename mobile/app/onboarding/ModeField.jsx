import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/form';
import InputFrame from '../../components/form/InputFrame';
import SelectionMark from '../../components/form/SelectionMark';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';

const MODE_ICONS = { crew: 'boat-outline', employer: 'briefcase-outline' };

/** @param {{control: import('react-hook-form').Control, name: string, label: string}} props */
export default function ModeField({ control, name, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name });

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {Object.entries(MODE_ICONS).map(([mode, icon]) => {
          const isSelected = field.value === mode;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-label={t(`onboarding.modes.${mode}.title`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(mode)}
              style={styles.option}
            >
              <InputFrame focused={isSelected} style={[styles.frame, isSelected && styles.selected]}>
                <Icon name={icon} size={24} color={isSelected ? 'primary' : 'textSecondary'} />
                <View style={styles.text}>
                  <Text variant="label">{t(`onboarding.modes.${mode}.title`)}</Text>
                  <Text variant="meta" color="textSecondary">
                    {t(`onboarding.modes.${mode}.description`)}
                  </Text>
                </View>
                <SelectionMark selected={isSelected} />
              </InputFrame>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexGrow: 1, minWidth: '46%' },
  frame: { paddingHorizontal: 12, paddingVertical: 14 },
  selected: { backgroundColor: colors.primarySoft },
  text: { flexGrow: 1, minWidth: 66 },
}));
