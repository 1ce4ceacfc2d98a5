import { readFileSync } from 'node:fs';
import path from 'node:path';

export const DOCUMENT_PATH = path.resolve(__dirname, '../../mobile/assets/icon.png');

/** Uploads a pending credential for `user`. */
export function uploadCredential(
  user,
  { type = 'passport', expiry, content = readFileSync(DOCUMENT_PATH) } = {},
) {
  const file = new File([content], 'document');
  const form = new FormData();
  form.append('type', type);
  if (expiry) form.append('expiry', expiry);
  form.append('file', file);
  return user.api.post('/credentials', form);
}
