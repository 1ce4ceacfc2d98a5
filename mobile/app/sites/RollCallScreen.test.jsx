import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import { syncServerClock } from '../../services/serverClock';
import { renderScreen } from '../../test';
import { createCheckIn, createSiteRoutes } from '../../test/siteFactories';
import screens from './screens';
import socketHandlers from './socketHandlers';

const PAOLO = createCheckIn();
const NADIA = createCheckIn({ id: 'check-in-2', visitorId: 'visitor-2', visitorName: 'Nadia Belkacem' });

function renderRollCall(checkIns) {
  return renderScreen(screens.RollCall, { routes: createSiteRoutes({ checkIns }), socketHandlers });
}

it('loads every page of the list', async () => {
  const getPage = ({ params }) =>
    params.cursor ? { items: [PAOLO], nextCursor: null } : { items: [NADIA], nextCursor: 'cursor-1' };

  await renderScreen(screens.RollCall, {
    routes: { ...createSiteRoutes(), 'GET /sites/site-1/open-check-ins': getPage },
  });

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
});

it('keeps its count when another operator checks a visitor in', async () => {
  const { api, socketServer } = await renderRollCall([PAOLO]);
  fireEvent.press(await screen.findByText('Paolo Venturi'));
  api.setRoutes(createSiteRoutes({ checkIns: [NADIA, PAOLO] }));

  await act(async () => socketServer.emitToClient('site:update', { siteId: 'site-1' }));

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

it('asks before finishing with a person missing', async () => {
  await renderRollCall([NADIA, PAOLO]);
  fireEvent.press(await screen.findByText('Paolo Venturi'));

  fireEvent.press(screen.getByLabelText('Finish roll call'));

  expect(screen.getByText('1 person isn’t accounted for')).toBeOnTheScreen();
});

it.each([
  [59, '1 of 1'],
  [61, '0 of 1'],
])('reopens %i minutes after the last change at %s', async (elapsedMinutes, expectedProgress) => {
  await renderRollCall([PAOLO]);
  fireEvent.press(await screen.findByText('Paolo Venturi'));
  await screen.unmountAsync();
  syncServerClock(addMinutes(new Date(), elapsedMinutes).toISOString());

  await renderRollCall([PAOLO]);

  expect(await screen.findByText(expectedProgress)).toBeOnTheScreen();
});
