import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import sharing from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { html: '<p>CV</p>', fileName: 'M/Y Tern.pdf' };

beforeEach(() => {
  shareAsync.mockClear();
  printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.create();
    return { uri: file.uri };
  });
});

it('shares a PDF under its file name, without the slash', async () => {
  await sharing.sharePdf(PDF);

  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch('/Exports/M-Y Tern.pdf');
});

it('shares a PDF with the same name twice', async () => {
  await sharing.sharePdf(PDF);
  await sharing.sharePdf(PDF);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('rejects a failed download with download_failed', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('response has status 500'));

  const download = sharing.shareDownload({
    url: 'https://fairlead.example.com/api/log',
    fileName: 'log.csv',
  });

  await expect(download).rejects.toMatchObject({ code: 'download_failed' });
});
