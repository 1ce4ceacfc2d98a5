import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckboxField } from '../../components/form';
import Text from '../../components/Text';
import RuleList from './RuleList';

/** @param {{control: import('react-hook-form').Control, rules: string[]}} props */
export default function RulesAcknowledgement({ control, rules }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.section}>
        <View style={styles.labelRow}>
          <Text variant="label">{t('sites.editor.rules')}</Text>
          <Text variant="meta" color="textTertiary">
            {t('sites.checkIn.rulesDetail')}
          </Text>
        </View>
        <RuleList rules={rules} />
      </View>
      <CheckboxField
        control={control}
        name="rulesAcknowledged"
        label={t('sites.checkIn.acknowledge')}
        hint={t('sites.checkIn.acknowledgeHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
