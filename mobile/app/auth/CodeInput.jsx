import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import InputFrame from '../../components/form/InputFrame';
import Text from '../../components/Text';
import TextInput from '../../components/TextInput';
import { createStyles } from '../../context/ThemeContext';

export const CODE_LENGTH = 6;

/**
 * Six cells under one invisible input, because autofill and paste fill a single input.
 *
 * @param {{value: string, onChange: (digits: string) => void, invalid: boolean}} props
 */
export default function CodeInput({ value, onChange, invalid }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === value.length;
          return (
            <InputFrame key={index} focused={isActive} invalid={invalid} style={styles.cell}>
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="titleLarge" maxFontSizeMultiplier={1.4}>
                  {value[index]}
                </Text>
              )}
            </InputFrame>
          );
        })}
      </View>
      <TextInput
        autoFocus
        aria-label={t('auth.code.label')}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: 0 },
  caret: { width: 2, height: 26, backgroundColor: colors.primary },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.transparent },
}));
