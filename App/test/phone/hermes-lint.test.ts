import { fileURLToPath } from 'node:url';
import { ESLint, Linter } from 'eslint';
import { expect, it } from 'vitest';

const LACKING = [
  'list.toSorted()',
  'Object.groupBy(list, key)',
  'Map.groupBy(list, key)',
  'Array.fromAsync(list)',
  'Iterator.from(list)',
  'map.values().filter(test)',
  'text.matchAll(pattern).toArray()',
];
const PRESENT = ['Object.values(map).filter(test)', '[...map.values()].filter(test)'];

it('lint bans what Hermes lacks in all code that reaches a phone', async () => {
  const eslint = new ESLint({ cwd: fileURLToPath(new URL('../../..', import.meta.url)) });
  for (const file of ['Core/src/index.ts', 'App/src/App.tsx', 'Simulator/src/index.ts']) {
    const { rules } = await eslint.calculateConfigForFile(file);
    const config = { rules: { 'no-restricted-syntax': rules['no-restricted-syntax'] ?? 'off' } };
    const banned = [...LACKING, ...PRESENT].filter((code) => new Linter().verify(code, config)[0]);
    expect(banned, file).toEqual(LACKING);
  }
});
