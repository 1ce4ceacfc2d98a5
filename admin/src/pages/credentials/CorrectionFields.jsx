import Field from '../../components/Field';
import { useCatalog } from '../../services/catalog';
import { LABEL_BY_GROUP } from './GroupSelect';

/** Edits the `{type, expiry}` with which a credential is approved. */
export default function CorrectionFields({ values, onChange }) {
  const { licenses, getLicenseLabel } = useCatalog();
  return (
    <div className="grid grid-cols-2 gap-2">
      <Field
        as="select"
        label="Type"
        autoFocus
        value={values.type}
        onChange={(event) => onChange({ ...values, type: event.target.value })}
      >
        {Object.entries(LABEL_BY_GROUP).map(([group, groupLabel]) => (
          <optgroup key={group} label={groupLabel}>
            {licenses
              .filter((license) => license.group === group)
              .map(({ code }) => (
                <option key={code} value={code}>
                  {getLicenseLabel(code)}
                </option>
              ))}
          </optgroup>
        ))}
      </Field>
      <Field
        type="date"
        label="Expiry"
        value={values.expiry ?? ''}
        onChange={(event) => onChange({ ...values, expiry: event.target.value || null })}
      />
    </div>
  );
}
