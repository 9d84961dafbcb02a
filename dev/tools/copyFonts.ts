/** Copies the bundled fonts and their licences from the font packages into `src/assets`. */
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { FONTS } from '../../src/catalog/fonts';
import { FontFamily } from '../../src/theme';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets/fonts');
const LICENSE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets/licenses');
const WEIGHTS: Record<string, number> = {
  Regular: 400,
  Medium: 500,
  Bold: 700,
};

function copyFont(packageName: string, fileName: string): void {
  const packageDirectory = path.join(
    PROJECT_DIRECTORY,
    'node_modules/@expo-google-fonts',
    packageName,
  );
  const [family, style] = path.parse(fileName).name.split('-');
  const variant = `${WEIGHTS[style]}${style}`;
  copyFileSync(
    path.join(packageDirectory, variant, `${family}_${variant}.ttf`),
    path.join(FONT_DIRECTORY, fileName),
  );
  copyFileSync(
    path.join(packageDirectory, 'LICENSE_FONT'),
    path.join(LICENSE_DIRECTORY, `${family}.txt`),
  );
}

mkdirSync(FONT_DIRECTORY, { recursive: true });
mkdirSync(LICENSE_DIRECTORY, { recursive: true });
FONTS.forEach(font => copyFont(font.id, font.fileName));
Object.values(FontFamily).forEach(name => copyFont('dm-sans', `${name}.ttf`));
