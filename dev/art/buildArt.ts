/** Regenerates the art library's outlines, English names and search keywords. */
import { icons, type IconEntry } from '@phosphor-icons/core';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import svgpath from 'svgpath';
import { ART_IDS_BY_CATEGORY } from '../../src/catalog/art';
import { toPathData } from '../../src/engine/geometry/pathData';
import type { Area } from './drawing';
import { FRAMES } from './frames';
import { MASCOT_POSES } from './mascot';
import { COASTER } from './showcase';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PHOSPHOR_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@phosphor-icons/core',
);
const OWN_PIECES = { ...MASCOT_POSES, ...FRAMES };

/** The filled weight of these icons is a knock-out in a tile, which hides the motif. */
const LINE_ICON_IDS = new Set(['infinity', 'snowflake', 'waves']);

function formatArea(area: Area): string {
  return svgpath(toPathData(area)).rel().round(2).toString();
}

function readPathData(artId: string): string {
  if (artId in OWN_PIECES) {
    return formatArea(OWN_PIECES[artId]);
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
    (icons as readonly IconEntry[]).find(icon => icon.name === artId)?.tags ??
    (artId in MASCOT_POSES ? ['firefly'] : ['border']);
  return {
    name:
      words[0].toUpperCase() +
      words.slice(1) +
      (artId.endsWith('-simple') ? ', plain' : ''),
    keywords: tags.filter(tag => !tag.startsWith('*')).join(' '),
  };
}

function writeJson(filePath: string, value: object): void {
  writeFileSync(
    path.join(PROJECT_DIRECTORY, filePath),
    `${JSON.stringify(value, null, 2)}\n`,
  );
}

function mapArtIds(getValue: (artId: string) => unknown): object {
  const artIds = Object.values(ART_IDS_BY_CATEGORY).flat();
  return Object.fromEntries(artIds.map(artId => [artId, getValue(artId)]));
}

writeJson('src/catalog/art/pathData.json', mapArtIds(readPathData));
writeJson('src/catalog/art/showcase.json', { coaster: formatArea(COASTER) });
writeJson(
  'src/localization/locales/en/artPieces.json',
  mapArtIds(describePiece),
);
