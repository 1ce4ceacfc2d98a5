import { APP_FILE_PATTERN, findInSourceFiles } from '../../test/sourceFiles';

it('exports every type that a JSDoc comment imports from it', () => {
  const exportedTypes = findInSourceFiles({
    directory: 'mobile/services/api',
    filePattern: /schema\.d\.ts$/,
    textPattern: /^export type (\w+)/gm,
  });
  const importedTypes = findInSourceFiles({
    directory: 'mobile',
    filePattern: APP_FILE_PATTERN,
    textPattern: /import\('[./\w]+\/schema'\)\.(\w+)/g,
  });

  expect(importedTypes.filter((name) => !exportedTypes.includes(name))).toEqual([]);
});
