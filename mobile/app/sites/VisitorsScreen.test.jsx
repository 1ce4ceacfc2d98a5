import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test';
import { createCheckIn, createSiteRoutes, createVisitor } from '../../test/siteFactories';
import screens from './screens';

function renderDirectory(visitorOverrides) {
  return renderScreen(screens.Visitors, {
    routes: createSiteRoutes({ visitor: createVisitor(visitorOverrides) }),
  });
}

it("shows the check-in time in the site's time zone", async () => {
  await renderDirectory({ openCheckIn: createCheckIn() });

  expect(await screen.findByText('In at 08:05')).toBeOnTheScreen();
});

it('opens the SMS composer for a visitor without an account', async () => {
  const { adapters } = await renderDirectory();

  fireEvent.press(await screen.findByLabelText('Message Paolo Venturi'));

  expect(adapters.links.openSmsComposer).toHaveBeenCalledWith('+33639981234');
});

it('opens the chat for a visitor who is linked to a user', async () => {
  const { onNavigate } = await renderDirectory({ userId: 'user-paolo' });

  fireEvent.press(await screen.findByLabelText('Message Paolo Venturi'));

  expect(onNavigate).toHaveBeenCalledWith('Chat', { userId: 'user-paolo' });
});

it('shows the number when the dialer does not open', async () => {
  const { adapters } = await renderDirectory();
  adapters.links.openDialer.mockResolvedValue(false);

  fireEvent.press(await screen.findByLabelText('Call Paolo Venturi'));

  expect(await screen.findByText(/The number is \+33639981234/)).toBeOnTheScreen();
});

it('filters by the chosen company', async () => {
  const { api } = await renderDirectory();
  fireEvent.press(await screen.findByLabelText('Company'));

  fireEvent.press(await screen.findByLabelText('Venturi Marine'));

  await screen.findByLabelText('Remove Venturi Marine');
  expect(api.getRequests('GET /sites/site-1/visitors').at(-1).params.company).toBe('Venturi Marine');
});

it('does not offer Archive for an archived visitor', async () => {
  await renderDirectory({ archived: true });

  fireEvent.press(await screen.findByText('Paolo Venturi'));

  await screen.findByText('Save visitor');
  expect(screen.queryByText('Archive')).toBeNull();
});
