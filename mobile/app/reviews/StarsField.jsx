import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useAdapters } from '../../context/AdaptersContext';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** @param {import('../../components/form/Field').FieldProps} props The value is 1 to 5, or 0 before a choice. */
export default function StarsField({ control, name, label }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const { value: stars, onChange } = field;
  const error = fieldState.error?.message;

  function selectStars(value) {
    haptics.playSelection();
    onChange(value);
  }

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('common.rating.stars', { count: value })}
            aria-checked={value === stars}
            onPress={() => selectStars(value)}
            style={styles.star}
          >
            <Icon
              name={value <= stars ? 'star' : 'star-outline'}
              size={40}
              color={value <= stars ? 'star' : 'borderStrong'}
            />
          </Touchable>
        ))}
      </View>
      <Text aria-live="polite" variant="label" color={error ? 'danger' : 'textSecondary'}>
        {error ?? t(`reviews.prompt.starLabels.${stars}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 2, marginBottom: 4 },
  stars: { flexDirection: 'row' },
  star: { padding: 6 },
});
