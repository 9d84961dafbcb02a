/** Renders the app icons, launch images and notification icon of both platforms from the mascot. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { Colors } from '../../src/theme';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Emberfly/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const MASCOT = readFileSync(
  path.join(PROJECT_DIRECTORY, 'src/assets/mascot.svg'),
  'utf8',
);
const SQUARE = `<rect width="100" height="100" fill="${Colors.background}"/>`;
const ROUNDED_SQUARE = `<rect x="4" y="4" width="92" height="92" rx="20" fill="${Colors.background}"/>`;
const CIRCLE = `<circle cx="50" cy="50" r="46" fill="${Colors.background}"/>`;
/** Android tints these icons by their alpha: the dark parts become opaque white, the light parts clear. */
const SILHOUETTE_FILTER = `<filter id="silhouette" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 -6 0 0 3.8"/>
  <feComposite in2="SourceGraphic" operator="in"/>
</filter>`;

/** Returns the mascot, centered in a box of 100 units and `size` units wide. */
function drawMascot(size: number): string {
  const offset = (100 - size) / 2;
  return MASCOT.replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" `,
  );
}

function drawSilhouette(size: number): string {
  return `${SILHOUETTE_FILTER}<g filter="url(#silhouette)">${drawMascot(
    size,
  )}</g>`;
}

function renderImage(sizePx: number, content: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  const absolutePath = path.join(PROJECT_DIRECTORY, filePath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(absolutePath);
}

/** The mascot's sizes keep it inside the circle to which Android may crop each image. */
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    content: ROUNDED_SQUARE + drawMascot(76),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    sizeDp: 48,
    content: CIRCLE + drawMascot(74),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    content: drawMascot(54),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    content: drawSilhouette(54),
  },
  {
    type: 'drawable',
    name: 'launch_mascot',
    sizeDp: 288,
    content: drawMascot(55),
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    content: drawSilhouette(100),
  },
];

async function renderAppIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { type, name, sizeDp, content } of ANDROID_IMAGES) {
      await writePng(
        `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
        renderImage(sizeDp * scale, content),
      );
    }
  }
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    renderImage(1024, SQUARE + drawMascot(82)).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_DIRECTORY}/LaunchMascot.imageset/LaunchMascot@${scale}x.png`,
      renderImage(160 * scale, drawMascot(100)),
    );
  }
}

renderAppIcons();
