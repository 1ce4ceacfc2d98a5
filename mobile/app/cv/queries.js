import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { fetchDataUrl } from '../../services/api/files';
import { fetchPublicProfile } from '../../services/api/profiles';
import { fetchJobHistory, fetchReviews } from '../../services/api/reviews';
import { truncateFileNamePart } from '../../utils/fileNames';
import { useCurrentUser } from '../auth/queries';
import { useCatalog } from '../catalog/queries';
import { renderCv } from './renderCv';

/** Bypasses the cache, so that a certificate that has since expired is never printed as verified. */
export function useShareCv() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const user = useCurrentUser();
  const catalog = useCatalog();
  return useMutation({
    mutationFn: async ({ includesContact }) => {
      const [profile, jobs, reviews] = await Promise.all([
        fetchPublicProfile(user.id),
        fetchJobHistory(user.id),
        fetchReviews(user.id),
      ]);
      const content = {
        profile,
        jobs: jobs.items,
        reviews: reviews.items,
        photoDataUrl: profile.photoUrl ? await fetchDataUrl(profile.photoUrl) : null,
        contacts: includesContact ? [user.email, user.phone] : [],
      };
      const name = truncateFileNamePart(profile.name);
      await sharing.sharePdf({ html: renderCv(content, catalog), fileName: t('cv.fileName', { name }) });
    },
  });
}
