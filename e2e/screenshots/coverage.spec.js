import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
// These routes have no link. The `welcome` and `onboarding` captures show them.
const UNLINKED_ROUTE_NAMES = ['SignIn', 'Onboarding'];

function readSources(directory, fileName = '') {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => (fileName ? entry.isDirectory() : entry.isFile()))
    .map((entry) => path.join(directory, entry.name, fileName))
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function findUncapturedPaths(routePaths) {
  const specSource = readSources(__dirname);
  return routePaths.filter((routePath) => !new RegExp(`['\`]${routePath}['?]`).test(specSource));
}

test('every route of the app has a capture', () => {
  const registrySource = readSources(path.join(ROOT_DIRECTORY, 'mobile/app'), 'screens.js');
  const routePaths = registrySource
    .match(/\b[A-Z]\w+(?=: )/g)
    .filter((name) => !UNLINKED_ROUTE_NAMES.includes(name))
    .map((name) => `/${name.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase()}`);

  expect(findUncapturedPaths(routePaths)).toEqual([]);
});

test('every admin section has a capture', () => {
  const sectionSource = readFileSync(path.join(ROOT_DIRECTORY, 'admin/src/sections.js'), 'utf8');

  expect(findUncapturedPaths(sectionSource.match(/(?<=path: ')[^']+/g))).toEqual([]);
});
