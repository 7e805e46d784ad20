import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import typescript from 'typescript';
import { expect, it } from 'vitest';

const modulePaths = readdirSync('dist', { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('.js'))
  .map(path => join('dist', path));

const importedNames = modulePaths.flatMap(path =>
  typescript
    .preProcessFile(readFileSync(path, 'utf8'))
    .importedFiles.map(({ fileName }) => fileName)
);

it('holds the entry points', () => {
  expect(modulePaths).toEqual(
    expect.arrayContaining(['dist/main.js', 'dist/migrate.js'])
  );
});

it('neither holds nor imports a module from dev/', () => {
  const paths = [...modulePaths, ...importedNames];

  expect(paths.filter(path => path.includes('/dev/'))).toEqual([]);
});

it('imports no package that `npm ci --omit=dev` leaves out', () => {
  const { devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

  expect(importedNames.filter(name => name in devDependencies)).toEqual([]);
});
