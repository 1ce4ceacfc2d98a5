import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import deviceSharing from '../../adapters/sharing';
import { renderScreen } from '../../test';
import { createCheckIn, createSiteRoutes } from '../../test/siteFactories';
import screens from './screens';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Expo's mock overwrites an existing file; a device refuses to without `idempotent`. */
async function downloadStrictly(url, file, { idempotent }) {
  if (file.exists && !idempotent) throw new Error(`destination=${file.uri} already exists`);
  file.create({ overwrite: true });
}

it('exports twice in a row through the device adapter', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(downloadStrictly);
  const { adapters } = await renderScreen(screens.VisitorLog, {
    routes: createSiteRoutes({ checkIns: [createCheckIn()] }),
  });
  adapters.sharing.shareDownload.mockImplementation(deviceSharing.shareDownload);

  for (const expectedShareCount of [1, 2]) {
    fireEvent.press(await screen.findByRole('button', { name: 'Export CSV', busy: false }));
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(expectedShareCount));
  }

  expect(download.mock.lastCall[0]).toMatch(
    '/api/sites/site-1/check-ins.csv?start=2027-05-04&end=2027-05-10',
  );
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(
    '/M-Y Halcyon Reach visitors 2027-05-04 to 2027-05-10.csv',
  );
});
