/** Regenerates the art library's outlines, English names and search keywords. */
import { icons } from '@phosphor-icons/core';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import svgpath from 'svgpath';
import { ART_IDS_BY_CATEGORY } from '../../src/catalog/art';
import { toPathData } from '../../src/engine/geometry/pathData';
import { FRAMES } from './frames';
import { MASCOT_POSES } from './mascot';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PHOSPHOR_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@phosphor-icons/core',
);
const OWN_PIECES = { ...MASCOT_POSES, ...FRAMES };

/** The filled weight of these icons is a knock-out in a tile, which hides the motif. */
const LINE_ICON_IDS = new Set(['infinity', 'snowflake', 'waves']);

function readPathData(artId: string): string {
  if (artId in OWN_PIECES) {
    return svgpath(toPathData(OWN_PIECES[artId])).rel().round(2).toString();
  }
  const fileName = LINE_ICON_IDS.has(artId)
    ? `bold/${artId}-bold.svg`
    : `fill/${artId}-fill.svg`;
  const source = readFileSync(
    path.join(PHOSPHOR_DIRECTORY, 'assets', fileName),
    'utf8',
  );
  return [...source.matchAll(/ d="([^"]+)"/g)].map(match => match[1]).join('');
}

function describePiece(artId: string) {
  const words = artId.replace('-simple', '').replaceAll('-', ' ');
  const tags =
    icons.find(icon => icon.name === artId)?.tags ??
    (artId in MASCOT_POSES ? ['firefly'] : ['border']);
  return {
    name:
      words[0].toUpperCase() +
      words.slice(1) +
      (artId.endsWith('-simple') ? ', plain' : ''),
    keywords: tags.filter(tag => !tag.startsWith('*')).join(' '),
  };
}

function writeJson(
  filePath: string,
  getValue: (artId: string) => unknown,
): void {
  const entries = Object.values(ART_IDS_BY_CATEGORY)
    .flat()
    .map(artId => [artId, getValue(artId)]);
  writeFileSync(
    path.join(PROJECT_DIRECTORY, filePath),
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
}

writeJson('src/catalog/art/pathData.json', readPathData);
writeJson('src/localization/locales/en/artPieces.json', describePiece);
copyFileSync(
  path.join(PHOSPHOR_DIRECTORY, 'LICENSE'),
  path.join(PROJECT_DIRECTORY, 'src/assets/licenses/Phosphor.txt'),
);
