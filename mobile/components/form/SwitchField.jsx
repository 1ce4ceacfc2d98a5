import { useController } from 'react-hook-form';

import ListRow from '../ListRow';
import Switch from '../Switch';

/**
 * @param {import('./Field').FieldProps} props
 * @param {boolean} [props.disabled]
 */
export default function SwitchField({ control, name, label, hint, disabled, style }) {
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      action={
        <Switch
          label={label}
          value={Boolean(field.value)}
          onValueChange={field.onChange}
          disabled={disabled}
        />
      }
      style={style}
    />
  );
}
