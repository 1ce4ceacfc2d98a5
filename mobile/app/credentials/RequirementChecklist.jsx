import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Note from '../../components/Note';
import SectionHeader from '../../components/SectionHeader';
import { formatDate } from '../../utils/dates';
import { useCatalog } from '../catalog/queries';
import RequirementRow from './RequirementRow';

/**
 * @param {object} props
 * @param {import('../../services/api/schema').Checklist} props.checklist
 * @param {boolean} [props.isOwn] Addresses the viewer as the person who is checked.
 */
export default function RequirementChecklist({ checklist, isOwn = false }) {
  const { t } = useTranslation();
  const { getFullLicenseLabel, getLicenseLabel } = useCatalog();
  const { licenses, experience, hasDateConflict, metCount, totalCount } = checklist;
  const context = isOwn ? 'own' : undefined;

  function getLicenseStatus({ code, heldCode, state, expiry }) {
    if (state === 'verified' && heldCode !== code) {
      return t('credentials.checklist.coveredBy', { license: getLicenseLabel(heldCode) });
    }
    if (state === 'verified' && expiry) {
      return t('credentials.checklist.validTo', { date: formatDate(expiry) });
    }
    return t(`credentials.checklist.states.${state}`, { date: expiry && formatDate(expiry) });
  }

  return (
    <View style={styles.checklist}>
      <SectionHeader
        title={t('credentials.checklist.title')}
        detail={
          totalCount > 0
            ? t('credentials.checklist.met', { context, metCount, totalCount })
            : t('credentials.checklist.none')
        }
        style={totalCount > 0 ? styles.header : null}
      />
      {licenses.map((license) => (
        <RequirementRow
          key={license.code}
          state={license.state}
          label={getFullLicenseLabel(license.code)}
          status={getLicenseStatus(license)}
        />
      ))}
      {experience ? (
        <RequirementRow
          state={experience.met ? 'verified' : 'missing'}
          label={t('credentials.checklist.experience', { count: experience.requiredYears })}
          status={
            experience.actualYears === null
              ? t('credentials.checklist.yearsNotSet')
              : t('credentials.checklist.years', { context, years: experience.actualYears })
          }
        />
      ) : null}
      {hasDateConflict ? (
        <Note tone="warning" icon="calendar" style={styles.conflict}>
          {t('credentials.checklist.conflict', { context })}
        </Note>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: { gap: 6 },
  header: { marginBottom: 2 },
  conflict: { marginTop: 4 },
});
