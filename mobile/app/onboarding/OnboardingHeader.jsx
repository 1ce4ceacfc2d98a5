import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Header from '../../components/Header';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';

const STEP_COUNT = 2;

/** @param {{step: 1 | 2}} props Other props go to `Header`. */
export default function OnboardingHeader({ step, ...headerProps }) {
  const { t } = useTranslation();
  const label = t('onboarding.step', { step, stepCount: STEP_COUNT });
  return (
    <Header
      actions={
        <Text variant="meta" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.step}>
          {label}
        </Text>
      }
      tabs={<ProgressBar progress={step / STEP_COUNT} label={label} height={3} />}
      {...headerProps}
    />
  );
}

const styles = StyleSheet.create({
  step: { marginHorizontal: 8 },
});
