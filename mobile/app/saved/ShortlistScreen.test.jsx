import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, createUserSummary, renderScreen } from '../../test';
import { ANTIBES } from '../../test/factories';
import { createPage } from '../../test/jobFactories';
import ShortlistScreen from './ShortlistScreen';

const NOTE = 'Calm on the lines';
const crew = {
  ...createUserSummary({ id: 'user-jonas', name: 'Jonas Ekdahl' }),
  location: ANTIBES,
  note: NOTE,
};

async function openNoteSheet(routes) {
  const result = await renderScreen(ShortlistScreen, {
    routes: {
      'GET /me/shortlist': createPage(crew),
      'GET /me/shortlist/user-jonas/note': { note: NOTE },
      ...routes,
    },
  });
  fireEvent.press(await screen.findByText(NOTE));
  return { ...result, input: await screen.findByDisplayValue(NOTE) };
}

it('keeps the typed note when saving fails', async () => {
  const { input } = await openNoteSheet({
    'PUT /me/shortlist/user-jonas/note': createErrorResponse('internal_error', { status: 500 }),
  });
  fireEvent.changeText(input, 'Great with guests');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/went wrong/);
  expect(input).toHaveDisplayValue('Great with guests');
});

it('asks before removing a user who has a note', async () => {
  const { api } = await openNoteSheet({ 'DELETE /me/shortlist/user-jonas': {} });

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  await screen.findByText('Your private note will be deleted too.');
  expect(api.getRequests('DELETE /me/shortlist/user-jonas')).toEqual([]);
});
