import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const IGNORED_DIRECTORY_NAMES = ['.expo', 'dist', 'node_modules'];

export const APP_FILE_PATTERN = /(?<!\.test)\.jsx?$/;

function listFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !IGNORED_DIRECTORY_NAMES.includes(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

/**
 * Returns the distinct values of the first group of `textPattern` in the repository's source files.
 *
 * @param {{directory: string, filePattern: RegExp, textPattern: RegExp}} options `directory` is relative to the root.
 */
export function findInSourceFiles({ directory, filePattern, textPattern }) {
  const values = listFiles(path.join(ROOT_DIRECTORY, directory))
    .filter((filePath) => filePattern.test(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(textPattern)])
    .map((match) => match[1]);
  if (values.length === 0)
    throw new Error(`textPattern=${textPattern} has no match in directory=${directory}`);
  return [...new Set(values)];
}
