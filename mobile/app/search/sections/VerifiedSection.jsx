import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListRow from '../../../components/ListRow';
import Switch from '../../../components/Switch';

/** @param {import('.').SectionProps} props */
export default function VerifiedSection({ filters, onChange }) {
  const { t } = useTranslation();
  const label = t('search.sections.verified');
  return (
    <ListRow
      title={label}
      subtitle={t('search.verifiedHint')}
      action={
        <Switch label={label} value={filters.verified} onValueChange={(verified) => onChange({ verified })} />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -8 },
});
