import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { createStyles } from '../../context/ThemeContext';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** @param {{file: import('../../adapters').PickedFile, onRemove: () => void}} props */
export default function DocumentPreview({ file, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isImage = file.mimeType.startsWith('image/');
  const size =
    file.size < MEGABYTE
      ? t('credentials.upload.kilobytes', { size: Math.ceil(file.size / KILOBYTE) })
      : t('credentials.upload.megabytes', { size: (file.size / MEGABYTE).toFixed(1) });

  return (
    <Card style={styles.card}>
      {isImage ? (
        <Image
          accessible
          accessibilityLabel={t('credentials.upload.preview')}
          source={{ uri: file.uri }}
          cachePolicy="none"
          contentFit="contain"
          style={styles.image}
        />
      ) : null}
      <ListRow
        leading={<IconTile icon={isImage ? 'image-outline' : 'document-text-outline'} />}
        title={file.name}
        subtitle={size}
        action={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('credentials.upload.removeFile')}
            onPress={onRemove}
          />
        }
        style={styles.row}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  image: { height: 240, backgroundColor: colors.surfaceMuted },
  row: { paddingLeft: 12, paddingRight: 4 },
}));
