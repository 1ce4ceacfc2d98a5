import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { ApiError } from '../services/api/ApiError';
import { sanitizeFileName } from '../utils/fileNames';

const A4_PAGE_POINTS = { width: 595, height: 842 };
// iOS ignores the margins of the CSS `@page` rule, which Android uses.
const PAGE_MARGIN_POINTS = { top: 45, right: 45, bottom: 45, left: 45 };

export const EXPORT_DIRECTORY_NAME = 'Exports';

function getExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, sanitizeFileName(fileName));
}

async function shareText(text) {
  await Share.share({ message: text });
}

/** Streams a response to disk and shares it. `url` and `headers` come from `getDownloadRequest`. */
async function shareDownload({ url, headers, fileName, mimeType }) {
  const file = getExportFile(fileName);
  try {
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
  } catch (error) {
    throw new ApiError({ code: 'download_failed', message: error.message });
  }
  await shareAsync(file.uri, { mimeType });
}

/** Renders `html` as an A4 PDF and shares it. */
async function sharePdf({ html, fileName }) {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE_POINTS, margins: PAGE_MARGIN_POINTS });
  const file = getExportFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

export default { shareText, shareDownload, sharePdf };
