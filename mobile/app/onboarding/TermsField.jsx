import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckboxField } from '../../components/form';
import TextButton from '../../components/TextButton';
import { useAdapters } from '../../context/AdaptersContext';
import { useConfigQuery } from '../auth/queries';

/** @param {{control: import('react-hook-form').Control, name: string, label: string}} props */
export default function TermsField(props) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const config = useConfigQuery().data;

  return (
    <View>
      <CheckboxField {...props} />
      <View style={styles.links}>
        <TextButton
          role="link"
          label={t('onboarding.readTerms')}
          disabled={!config}
          onPress={() => links.openUrl(config.termsUrl)}
        />
        <TextButton
          role="link"
          label={t('onboarding.readPrivacy')}
          disabled={!config}
          onPress={() => links.openUrl(config.privacyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
});
