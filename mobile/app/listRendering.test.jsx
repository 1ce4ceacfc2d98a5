import { fireEvent, screen } from '@testing-library/react-native';

import Text from '../components/Text';
import { ANTIBES, createUserSummary, renderScreen } from '../test';
import { createMessage } from '../test/chatFactories';
import { createJob } from '../test/jobFactories';
import ConversationsScreen from './chat/ConversationsScreen';
import CrewScreen from './crew/CrewScreen';
import JobsScreen from './jobs/JobsScreen';

jest.mock('../components/Text', () => {
  const actual = jest.requireActual('../components/Text');
  return { ...actual, __esModule: true, default: jest.fn(actual.default) };
});

const LISTS = [
  ['GET /search/jobs', JobsScreen, (title) => createJob({ id: title, title })],
  [
    'GET /search/crew',
    CrewScreen,
    (name) => createUserSummary({ id: name, name, location: ANTIBES, distanceKm: 0 }),
  ],
  [
    'GET /conversations',
    ConversationsScreen,
    (name) => ({
      id: name,
      peer: createUserSummary({ name }),
      lastMessage: createMessage(1),
      unreadCount: 0,
    }),
  ],
];

function countRenders(text) {
  return Text.mock.calls.filter(([props]) => props.children === text).length;
}

it.each(LISTS)('renders only the new row when %s appends a page', async (route, ListScreen, createItem) => {
  const firstPage = { items: ['First', 'Second'].map(createItem), nextCursor: 'next' };
  const lastPage = { items: [createItem('Third')], nextCursor: null };
  await renderScreen(ListScreen, {
    routes: {
      [route]: ({ params }) => (params.cursor ? lastPage : firstPage),
      'GET /search/crew/count': { count: 0, capped: false },
    },
  });
  const firstRow = await screen.findByText('First');
  Text.mockClear();

  fireEvent(firstRow, 'endReached');
  await screen.findByText('Third');

  expect(['First', 'Second', 'Third'].map(countRenders)).toEqual([0, 0, 1]);
});
