import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import { useCatalog } from '../catalog/queries';
import { REQUIREMENT_STATES } from './requirementStates';

/**
 * The number of requirements met, followed by each exception.
 *
 * @param {{checklist: import('../../services/api/schema').Checklist}} props
 */
export default function ChecklistSummary({ checklist }) {
  const { t } = useTranslation();
  const { getLicenseLabel } = useCatalog();
  const { licenses, experience, hasDateConflict, metCount, totalCount } = checklist;
  if (totalCount === 0 && !hasDateConflict) return null;

  const countProps = metCount === totalCount ? REQUIREMENT_STATES.verified : { tone: 'primary' };
  return (
    <PillRow>
      {totalCount > 0 ? (
        <Pill label={t('credentials.checklist.met', { metCount, totalCount })} {...countProps} />
      ) : null}
      {hasDateConflict ? (
        <Pill tone="warning" icon="calendar" label={t('credentials.checklist.booked')} />
      ) : null}
      {licenses
        .filter(({ state }) => state !== 'verified')
        .map(({ code, state }) => (
          <Pill
            key={code}
            label={t(`credentials.checklist.exceptions.${state}`, { license: getLicenseLabel(code) })}
            {...REQUIREMENT_STATES[state]}
          />
        ))}
      {experience && !experience.met ? (
        <Pill
          label={t(
            experience.actualYears === null
              ? 'credentials.checklist.noExperience'
              : 'credentials.checklist.underYears',
            { count: experience.requiredYears },
          )}
          {...REQUIREMENT_STATES.missing}
        />
      ) : null}
    </PillRow>
  );
}
