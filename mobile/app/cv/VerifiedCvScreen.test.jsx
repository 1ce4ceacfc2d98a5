import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../test';
import { createCurrentUser, createUserSummary } from '../../test/factories';
import { createPage } from '../../test/jobFactories';
import VerifiedCvScreen from './VerifiedCvScreen';

/** Every field that a user can type holds `text`. */
async function renderCvScreen(text = 'Halcyon') {
  const profile = {
    ...createCurrentUser().profile,
    id: 'user-maya',
    name: text,
    headline: text,
    bio: text,
    homePort: { name: text },
    earlierVessels: [{ name: text, role: 'steward', startYear: 2020, endYear: 2021 }],
    completedJobCount: 12,
    verifiedLicenses: [{ code: 'stcw', expiry: '2031-05-04' }],
    selfDeclaredLicenses: ['powerboat_2'],
    freeRanges: [],
  };
  const organization = { name: text, kind: 'vessel' };
  const author = createUserSummary({ name: text });
  const routes = {
    'GET /profiles/user-maya': profile,
    'GET /users/user-maya/job-history': createPage({
      title: text,
      organization,
      startDate: '2026-05-11',
      endDate: '2026-05-15',
    }),
    'GET /users/user-maya/reviews': createPage({
      author,
      stars: 5,
      text,
      organizationName: text,
      createdAt: '2026-05-16T12:00:00Z',
    }),
  };
  const { adapters } = await renderScreen(VerifiedCvScreen, { routes });
  await screen.findByText('12 completed');

  return async function shareCv() {
    fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));
    await waitFor(() => expect(adapters.sharing.sharePdf).toHaveBeenCalled());
    return adapters.sharing.sharePdf.mock.calls[0][0].html;
  };
}

function getSectionText(html, title) {
  const section = html
    .match(/<section>[\s\S]*?<\/section>/g)
    .find((text) => text.includes(`<h2>${title}</h2>`));
  return section.replace(/(<[^>]*>|\s)+/g, ' ').trim();
}

it.each([
  ['Certificates', 'Verified by Fairlead STCW Valid to 4 May 2031'],
  ['Other licenses', 'Self-declared Powerboat 2'],
  ['Fairlead jobs', '12 completed Halcyon Halcyon · Vessel 11–15 May 2026 And 11 more on Fairlead'],
  ['Earlier vessels', 'Self-declared Steward/ess · Halcyon 2020–2021'],
])('prints %s as a section of its own', async (title, expectedText) => {
  const shareCv = await renderCvScreen();

  expect(getSectionText(await shareCv(), title)).toBe(`${title} ${expectedText}`);
});

it('prints markup in any field as text', async () => {
  const shareCv = await renderCvScreen('<marquee>');

  const html = await shareCv();

  expect(html).toContain('&lt;marquee&gt;');
  expect(html).not.toContain('<marquee>');
});

it('prints the contact details by default', async () => {
  const shareCv = await renderCvScreen();

  expect(await shareCv()).toContain('maya@example.com');
});

it('omits the contact details when their switch is off', async () => {
  const shareCv = await renderCvScreen();

  fireEvent.press(screen.getByRole('switch', { name: 'Include contact details' }));

  expect(await shareCv()).not.toContain('maya@example.com');
});
