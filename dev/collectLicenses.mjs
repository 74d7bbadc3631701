// Writes assets/licenses.json, which Settings shows, from the bundled fonts and the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FONT_NAMES = { CMUSerif: 'CMU Serif', IBMPlexMono: 'IBM Plex Mono', Spectral: 'Spectral' };

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Joins hard-wrapped lines, which would break badly on a phone. */
function readParagraphs(path) {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\r?\n[\s.]*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function describeLibrary(name) {
  const directory = `node_modules/${name}`;
  const { license, author, homepage } = readJson(`${directory}/package.json`);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readParagraphs(`${directory}/${fileName}`)
    : [`Released under the ${license} licence.`, author?.name ?? author, homepage]
        .filter(Boolean)
        .join('\n\n');
  return { category: 'Libraries', name, license, text };
}

const fonts = Object.entries(FONT_NAMES).map(([fileName, name]) => ({
  category: 'Fonts',
  name,
  license: 'OFL-1.1',
  text: readParagraphs(`assets/fonts/licenses/${fileName}.txt`),
}));
const libraries = Object.keys(readJson('package.json').dependencies).map(describeLibrary);
writeFileSync('assets/licenses.json', `${JSON.stringify([...fonts, ...libraries], null, 2)}\n`);
