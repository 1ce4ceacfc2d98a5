import i18n from '../../locales';
import { formatDate, formatDateRange } from '../../utils/dates';
import { buildHtml } from '../../utils/html';
import { joinDetails } from '../../utils/text';
import { formatOrganizationType } from '../organizations/formatOrganizationType';
import { renderSection, renderVerifiedMark } from './renderSection';

const t = i18n.getFixedT(null, null, 'cv.document');

// With the line limits in cvStyles.js, these keep any profile within two pages.
const MAX_CERTIFICATE_COUNT = 18;
const MAX_JOB_COUNT = 7;
const MAX_VESSEL_COUNT = 5;
const MAX_REVIEW_COUNT = 3;
const MAX_STARS = 5;

function formatLength(lengthMeters) {
  return lengthMeters && i18n.t('profiles.vessels.meters', { lengthMeters });
}

export function renderAbout({ bio, experienceYears, freeRanges: [freeRange] }) {
  const facts = joinDetails(
    experienceYears && t('years', { count: experienceYears }),
    freeRange && t('available', { dates: formatDateRange(freeRange.start, freeRange.end, { year: true }) }),
  );
  return renderSection({
    title: t('about'),
    entries: [
      facts && buildHtml`<strong>${facts}</strong>`,
      bio && buildHtml`<p class="bio">${bio}</p>`,
    ].filter(Boolean),
  });
}

export function renderCertificates({ verifiedLicenses }, catalog) {
  return renderSection({
    title: t('certificates'),
    verifiedLabel: t('certificatesChecked'),
    className: 'certificates',
    totalCount: verifiedLicenses.length,
    entries: verifiedLicenses.slice(0, MAX_CERTIFICATE_COUNT).map(
      ({ code, expiry }) => buildHtml`<div class="certificate">
        ${renderVerifiedMark()}
        <div>
          <h3>${catalog.getFullLicenseLabel(code)}</h3>
          <p class="muted">${expiry ? t('validUntil', { date: formatDate(expiry, { year: true }) }) : t('noExpiry')}</p>
        </div>
      </div>`,
    ),
  });
}

export function renderOtherLicenses({ selfDeclaredLicenses }, catalog) {
  const labels = joinDetails(...selfDeclaredLicenses.map(catalog.getLicenseLabel));
  return renderSection({
    title: t('otherLicenses'),
    entries: labels ? [buildHtml`<p class="licenses">${labels}</p>`] : [],
  });
}

function renderJob({ title, organization, startDate, endDate }) {
  const details = organization
    ? joinDetails(
        organization.name,
        formatOrganizationType(organization),
        formatLength(organization.lengthMeters),
      )
    : i18n.t('reviews.history.private');
  return buildHtml`<div class="row">
    <div>
      <h3>${title}</h3>
      <p class="muted line">${details}</p>
    </div>
    <time class="muted">${formatDateRange(startDate, endDate, { year: true })}</time>
  </div>`;
}

export function renderJobs({ completedJobCount }, jobs) {
  return renderSection({
    title: t('jobs'),
    verifiedLabel: t('jobsChecked', { count: completedJobCount }),
    totalCount: completedJobCount,
    entries: jobs.slice(0, MAX_JOB_COUNT).map(renderJob),
  });
}

export function renderEarlierVessels({ earlierVessels }, catalog) {
  const latestVessels = [...earlierVessels].sort((first, second) => second.endYear - first.endYear);
  return renderSection({
    title: t('vessels'),
    totalCount: earlierVessels.length,
    entries: latestVessels.slice(0, MAX_VESSEL_COUNT).map(
      ({ name, role, lengthMeters, startYear, endYear }) => buildHtml`<div class="row">
        <p class="line">
          <strong>${catalog.getRoleLabel(role)}</strong> · ${joinDetails(name, formatLength(lengthMeters))}
        </p>
        <time class="muted">${startYear === endYear ? startYear : `${startYear}–${endYear}`}</time>
      </div>`,
    ),
  });
}

function renderReview({ stars, text, author, organizationName, createdAt }) {
  return buildHtml`<blockquote>
    <div class="row">
      <p class="line">
        <span class="stars">${'★'.repeat(stars).padEnd(MAX_STARS, '☆')}</span>
        <strong>${joinDetails(author.name, organizationName)}</strong>
      </p>
      <time class="muted">${formatDate(createdAt, { year: true })}</time>
    </div>
    <p class="review">${text}</p>
  </blockquote>`;
}

export function renderReviews({ ratingAvg, ratingCount }, reviews) {
  return renderSection({
    title: t('reviews'),
    verifiedLabel: t('rating', { average: ratingAvg?.toFixed(1), count: ratingCount }),
    entries: reviews.slice(0, MAX_REVIEW_COUNT).map(renderReview),
  });
}
