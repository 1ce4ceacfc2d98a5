import { openURL } from 'expo-linking';

import links from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('dials a number without its formatting', async () => {
  openURL.mockResolvedValue(true);

  await links.openDialer('+1 (954) 555-0142');

  expect(openURL).toHaveBeenLastCalledWith('tel:+19545550142');
});

it('returns false when no app handles the URL', async () => {
  openURL.mockRejectedValue(new Error('no activity found'));

  expect(await links.openSmsComposer('+33639981234')).toBe(false);
});
