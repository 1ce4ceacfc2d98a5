import { getDocumentAsync } from 'expo-document-picker';

import { createPickedFile } from './pickedFile';

const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** @returns {Promise<import('.').PickedFile | null>} Null when the user cancels. */
async function pickDocument() {
  const result = await getDocumentAsync({ type: DOCUMENT_MIME_TYPES });
  if (result.canceled) return null;
  const [{ uri, name, mimeType }] = result.assets;
  // Android rejects a form part without a type, and some document providers report none.
  return createPickedFile({ uri, name, mimeType: mimeType ?? 'application/octet-stream' });
}

export default { pickDocument };
