import i18n from '../../locales';
import { formatDate, getToday } from '../../utils/dates';
import { buildHtml } from '../../utils/html';
import { renderBrand, renderPrintDocument } from '../../utils/printDocument';
import { joinDetails } from '../../utils/text';
import { CV_STYLES } from './cvStyles';
import { renderVerifiedMark } from './renderSection';
import {
  renderAbout,
  renderCertificates,
  renderEarlierVessels,
  renderJobs,
  renderOtherLicenses,
  renderReviews,
} from './sections';

const t = i18n.getFixedT(null, null, 'cv.document');

function renderHeader({ profile, photoDataUrl, contacts }, catalog) {
  const ports = joinDetails(
    t('homePort', { port: profile.homePort.name }),
    profile.currentPort && t('currentPort', { port: profile.currentPort.name }),
  );
  return buildHtml`<header>
    ${photoDataUrl && buildHtml`<img src="${photoDataUrl}" alt="" />`}
    <div class="identity">
      <p class="roles line">${joinDetails(...profile.roles.map(catalog.getRoleLabel))}</p>
      <h1>${profile.name}</h1>
      <p class="headline">${profile.headline}</p>
      <p class="details line">${ports}</p>
      <p class="details line">${joinDetails(...contacts)}</p>
    </div>
    ${profile.verified ? renderVerifiedMark(t('idVerified')) : null}
  </header>`;
}

/**
 * @param {object} content
 * @param {import('../../services/api/schema').PublicProfile} content.profile
 * @param {import('../../services/api/schema').CompletedJob[]} content.jobs Newest first.
 * @param {import('../../services/api/schema').ReviewSummary[]} content.reviews Newest first.
 * @param {string | null} content.photoDataUrl
 * @param {(string | null)[]} content.contacts
 * @param {ReturnType<import('../catalog/queries').useCatalog>} catalog
 * @returns {string} An HTML document that loads no other resource.
 */
export function renderCv(content, catalog) {
  const { profile, jobs, reviews } = content;
  const body = buildHtml`
    <div class="masthead">
      ${renderBrand()}
      <span class="muted">${t('issuedOn', { date: formatDate(getToday(), { year: true }) })}</span>
    </div>
    ${renderHeader(content, catalog)}
    ${renderAbout(profile)}
    ${renderCertificates(profile, catalog)}
    ${renderOtherLicenses(profile, catalog)}
    ${renderJobs(profile, jobs)}
    ${renderEarlierVessels(profile, catalog)}
    ${renderReviews(profile, reviews)}
    <footer>${t('legend')}</footer>
  `;
  return renderPrintDocument({ title: t('title', { name: profile.name }), styles: CV_STYLES, body });
}
