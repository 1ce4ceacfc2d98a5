/** Replaces the characters that a file system or a file URI reserves, such as the `/` in "M/Y Tern". */
export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|#%[\]^{}`]/g, '-');
}
