// 50 code points take at most 200 of a file name's 255 bytes.
const MAX_PART_CODE_POINTS = 50;

/** Shortens a name that a user chose, for use inside a file name. */
export function truncateFileNamePart(text) {
  return [...text].slice(0, MAX_PART_CODE_POINTS).join('');
}

/** Replaces the characters that a file system or a file URI reserves, such as the `/` in "M/Y Tern". */
export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|#%[\]^{}`]/g, '-');
}
