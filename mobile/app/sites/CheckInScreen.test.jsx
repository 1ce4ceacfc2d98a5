import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../test';
import { createCheckIn, createSiteRoutes, createVisitor, SITE } from '../../test/siteFactories';
import screens from './screens';

const CHECK_IN_ROUTE = 'POST /sites/site-1/check-ins';

async function renderCheckIn(siteData) {
  const fakes = await renderScreen(screens.CheckIn, {
    params: { siteId: 'site-1', visitorId: 'visitor-1' },
    routes: { ...createSiteRoutes(siteData), [CHECK_IN_ROUTE]: createCheckIn() },
  });
  await screen.findByLabelText('Check in Paolo');
  return fakes;
}

function acknowledgeAndSubmit() {
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByLabelText('Check in Paolo'));
}

it("sends a returning visitor's last role with the displayed rules", async () => {
  const { api, onGoBack } = await renderCheckIn({ visitor: createVisitor({ lastRole: 'Supplier' }) });

  acknowledgeAndSubmit();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(api.getRequests(CHECK_IN_ROUTE)[0].body).toEqual({
    visitorId: 'visitor-1',
    role: 'Supplier',
    rulesAcknowledged: true,
    displayedRules: ['Shoes off at the passerelle.'],
  });
});

it('needs no acknowledgement at a site without rules', async () => {
  await renderCheckIn({ site: { ...SITE, rules: [] } });

  fireEvent.press(screen.getByLabelText('Check in Paolo'));

  expect(await screen.findByText('Paolo Venturi is checked in.')).toBeOnTheScreen();
});

it('warns of an expired document', async () => {
  const documents = [{ type: 'Insurance', expiry: '2020-04-30', expired: true, verified: false }];

  await renderCheckIn({ visitor: createVisitor({ documents }) });

  expect(screen.getByText('Document expired: Insurance, 30 Apr 2020')).toBeOnTheScreen();
});

it('shows the open visit and Check out when the server refuses a second check-in', async () => {
  const { api } = await renderCheckIn();
  const openCheckIn = createCheckIn({ inAt: '2027-05-09T16:20:00+02:00', overnight: true });
  api.setRoutes({
    ...createSiteRoutes({ visitor: createVisitor({ openCheckIn }) }),
    [CHECK_IN_ROUTE]: createErrorResponse('already_checked_in'),
  });

  acknowledgeAndSubmit();

  expect(await screen.findByLabelText('Check out Paolo Venturi')).toBeOnTheScreen();
  expect(screen.getByText(/^Since 9 May.*16:20/)).toBeOnTheScreen();
});

it('clears the acknowledgement when the rules change', async () => {
  const { api } = await renderCheckIn();
  api.setRoutes({
    ...createSiteRoutes({ site: { ...SITE, rules: ['No hot work.'] } }),
    [CHECK_IN_ROUTE]: createErrorResponse('site_rules_changed'),
  });

  acknowledgeAndSubmit();

  await screen.findByText('No hot work.');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
