import { createStyles } from '../context/ThemeContext';
import TextInput from './TextInput';

/**
 * A rounded input that grows with its text, for a row that ends in a send button.
 *
 * @param {{label: string}} props `label` is also the placeholder. Other props go to `TextInput`.
 */
export default function MessageInput({ label, ...inputProps }) {
  const styles = useStyles();
  return <TextInput multiline aria-label={label} placeholder={label} style={styles.input} {...inputProps} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  input: {
    flex: 1,
    fieldSizing: 'content',
    minHeight: spacing.touchTarget,
    maxHeight: 124,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: spacing.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
