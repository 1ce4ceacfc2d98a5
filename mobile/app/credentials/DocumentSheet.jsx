import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Note from '../../components/Note';
import RemoteImage from '../../components/RemoteImage';
import Sheet from '../../components/Sheet';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../context/ThemeContext';
import { getCredentialDownloadRequest } from '../../services/api/credentials';

/**
 * Shows a credential's image without caching it. A PDF opens through the share sheet.
 *
 * @param {{credential: import('./credentialStatus').OwnCredential, title: string, onClose: () => void}} props
 */
export default function DocumentSheet({ credential, title, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  const isPdf = credential.contentType === 'application/pdf';
  const shareDocument = useMutation({
    mutationFn: () =>
      sharing.shareDownload({
        ...getCredentialDownloadRequest(credential.id),
        fileName: `${title}.${isPdf ? 'pdf' : 'jpg'}`,
        mimeType: credential.contentType,
      }),
  });

  const footer = (
    <Button
      variant="secondary"
      icon="share-outline"
      label={t(isPdf ? 'credentials.viewer.openPdf' : 'credentials.viewer.share')}
      loading={shareDocument.isPending}
      onPress={() => shareDocument.mutate()}
    />
  );
  return (
    <Sheet visible onClose={onClose} title={title} footer={footer}>
      {isPdf ? (
        <ListRow
          icon="document-text-outline"
          title={t('credentials.viewer.pdfTitle')}
          subtitle={t('credentials.viewer.pdfHint')}
        />
      ) : null}
      {isPdf || hasFailed ? null : (
        <RemoteImage
          path={credential.fileUrl}
          label={title}
          cachePolicy="none"
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={styles.image}
        />
      )}
      {hasFailed ? (
        <Note tone="danger" icon="alert-circle">
          {t('credentials.viewer.failed')}
        </Note>
      ) : (
        <Note tone="neutral" icon="lock-closed">
          {t('credentials.privacy')}
        </Note>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  image: { width: '100%', aspectRatio: 1, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));
