/** Copies the bundled fonts, and the licences of the fonts and icons, from their packages into `src/assets`. */
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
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

const ICON_PACKAGES = {
  Ionicons: '@react-native-vector-icons/ionicons',
  Phosphor: '@phosphor-icons/core',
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
for (const [name, packageName] of Object.entries(ICON_PACKAGES)) {
  copyFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', packageName, 'LICENSE'),
    path.join(LICENSE_DIRECTORY, `${name}.txt`),
  );
}

// The About screen shows the texts, and Metro can import only JSON.
const licenseEntries = readdirSync(LICENSE_DIRECTORY).map(fileName => [
  path.parse(fileName).name,
  readFileSync(path.join(LICENSE_DIRECTORY, fileName), 'utf8').replaceAll(
    '\r',
    '',
  ),
]);
writeFileSync(
  `${LICENSE_DIRECTORY}.json`,
  `${JSON.stringify(Object.fromEntries(licenseEntries), null, 2)}\n`,
);
