import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/form';
import OptionRow from '../../components/form/OptionRow';
import IconTile from '../../components/IconTile';
import { createStyles } from '../../context/ThemeContext';

const ICON_BY_REASON = {
  scam: 'cash-outline',
  harassment: 'hand-left-outline',
  discrimination: 'people-outline',
  impersonation: 'id-card-outline',
  inappropriate: 'eye-off-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

/** @param {{control: import('react-hook-form').Control}} props */
export default function ReasonField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'reason' });
  const label = t('moderation.report.question');

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {Object.entries(ICON_BY_REASON).map(([reason, icon]) => (
          <OptionRow
            key={reason}
            option={{
              leading: <IconTile icon={icon} tone={field.value === reason ? 'navy' : 'primary'} />,
              label: t(`moderation.report.reasons.${reason}.label`),
              description: t(`moderation.report.reasons.${reason}.description`),
            }}
            selected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({ options: { marginHorizontal: -spacing.gutter } }));
