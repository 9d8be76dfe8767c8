import { readPackageFile } from '../packageFiles';

/** Returns each word's first pronunciation in CMUdict, in the format that `createLexicon` takes. */
export function readDictionary(): string {
  const source = readPackageFile('cmu-pronouncing-dictionary/index.js').toString();
  const entries = [...source.matchAll(/"([a-z][a-z']*)": "([A-Z\d ]*[A-Z\d])/g)];
  return `\n${entries.map(([, word, phones]) => `${word} ${phones}\n`).join('')}`;
}
