import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import { Field } from '../../components/form';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Note from '../../components/Note';
import { useAdapters } from '../../context/AdaptersContext';
import DocumentPreview from './DocumentPreview';

const SOURCE_ICONS = {
  takePhoto: 'camera-outline',
  choosePhoto: 'images-outline',
  chooseFile: 'document-text-outline',
};

/**
 * @param {import('../../components/form/Field').FieldProps} props
 * @param {ReturnType<import('./useDocumentSources').useDocumentSources>} props.sources
 */
export default function DocumentField({ control, name, label, sources }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const settingsAction = { label: t('common.openSettings'), onPress: () => links.openSettings() };

  return (
    <Field label={label} error={fieldState.error?.message}>
      {field.value ? (
        <DocumentPreview file={field.value} onRemove={() => field.onChange(null)} />
      ) : (
        <Card divided>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ListRow
              key={source}
              chevron
              leading={<IconTile icon={icon} />}
              title={t(`credentials.upload.${source}.title`)}
              subtitle={t(`credentials.upload.${source}.description`)}
              onPress={sources[source]}
            />
          ))}
        </Card>
      )}
      {sources.unavailableSource && !field.value ? (
        <Note tone="warning" icon="alert-circle" action={settingsAction}>
          {t(`credentials.upload.unavailable.${sources.unavailableSource}`)}
        </Note>
      ) : null}
    </Field>
  );
}
