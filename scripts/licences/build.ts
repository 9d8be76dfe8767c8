// Writes generated/licences.json: the licence of every npm package that ships in the app.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SHIPPED_PACKAGES } from './shippedPackages';

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Licence files that the pattern does not find. */
const EXTRA_LICENCE_FILES: Record<string, string[]> = {
  soundswallower: ['model/en-us/README.txt'],
};

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicence(name: string): { name: string; licence: string; text: string } {
  const directory = path.join('node_modules', name);
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const manifest = JSON.parse(readText('package.json')) as { license: string };
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .concat(EXTRA_LICENCE_FILES[name] ?? [])
    .map((fileName) => unwrapParagraphs(readText(fileName)));
  return {
    name,
    licence: manifest.license,
    text:
      texts.join('\n\n') || `Its authors publish ${name} under the ${manifest.license} licence.`,
  };
}

mkdirSync('generated', { recursive: true });
writeFileSync('generated/licences.json', JSON.stringify(SHIPPED_PACKAGES.map(readLicence)));
