import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import Text from '../Text';
import TextButton from '../TextButton';
import FieldMessage from './FieldMessage';

/**
 * @typedef {object} FieldProps The props that every form field takes.
 * @property {import('react-hook-form').Control} control
 * @property {string} name
 * @property {string} label
 * @property {string} [hint]
 * @property {boolean} [optional] Shows "Optional" beside the label.
 * @property {object} [style]
 */

/**
 * The label above a control, and the hint or error below it.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.optional]
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {React.ReactNode} [props.counter]
 * @param {object} [props.action] The props of a `TextButton` beside the label.
 */
export default function Field({ label, optional = false, hint, error, counter, action, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.fill}>
          {label}
        </Text>
        {optional ? (
          <Text variant="meta" color="textTertiary">
            {t('common.optional')}
          </Text>
        ) : null}
        {action ? <TextButton inline {...action} /> : null}
      </View>
      {children}
      {error || hint || counter ? (
        <View style={styles.messageRow}>
          <FieldMessage error={error} hint={hint} style={styles.fill} />
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.labelGap },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  messageRow: { flexDirection: 'row', justifyContent: 'flex-end', gap: 12 },
  fill: { flex: 1 },
}));
