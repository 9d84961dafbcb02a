import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { designSchema, type Design } from '../../../schemas/design';
import { listMediaPaths, MAX_TEXT_LENGTH } from '../../../schemas/designObject';
import type { MaterialPreset } from '../../../schemas/material';
import { DEFAULT_FONT_ID } from '../../../src/catalog/fonts';
import {
  createDefaultGridSpec,
  createTestGrid,
  findGridFaults,
} from '../../../src/engine/calibration/testGrid';
import { createTextObject } from '../../../src/engine/design/textObject';
import { createImageObject } from '../../../src/engine/image/imageObject';
import { assertImageByteCount } from '../../../src/engine/image/inspectImage';
import { isMarkup } from '../../../src/engine/svg/decodeMarkup';
import { assertSvgSize } from '../../../src/engine/svg/importSvg';
import { getFeedLimit } from '../../../src/engine/toolpath/burnSettings';
import type { Machine } from '../../../src/engine/toolpath/jobTypes';
import { describeSvgNotices } from '../../../src/localization/describeSvg';
import type { AppServices } from '../../../src/services/AppServices';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import { storeImageBytes } from '../../../src/services/imageImport';
import { storeSvg } from '../../../src/services/svgImport';
import { DEFAULT_LONG_SIDE_MM } from '../../../src/store/photo/addImage';
import { UsageError } from '../UsageError';
import type { ToolOptions } from './options';

export interface ToolInput extends Pick<Design, 'objects' | 'fitTarget'> {
  /** Present when the input was a Design JSON. */
  savedDesign?: Design;
  /** True for an SVG that states no physical size. */
  isSizeUnknown?: boolean;
  warnings?: string[];
}

async function readInputBytes(
  file: string,
  assertSize: (byteCount: number) => void,
): Promise<Uint8Array> {
  const rejectFile = (error: Error): never => {
    throw new UsageError(`Couldn't read ${file}: ${error.message}`);
  };
  assertSize((await stat(file).catch(rejectFile)).size);
  return new Uint8Array(await readFile(file).catch(rejectFile));
}

/** The design's media paths are relative to the directory of `file`. */
async function loadDesign(
  { files }: AppServices,
  file: string,
): Promise<ToolInput> {
  const bytes = await readInputBytes(file, assertImageByteCount);
  let design: Design;
  try {
    design = designSchema.parse(JSON.parse(legacyHookDecode(bytes)));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new UsageError(`${file} is not an Emberfly design.\n${reason}`);
  }
  for (const mediaPath of design.objects.flatMap(listMediaPaths)) {
    const mediaFile = path.join(path.dirname(file), mediaPath);
    await files.writeBytes(
      mediaPath,
      await readInputBytes(mediaFile, assertImageByteCount),
    );
  }
  const { objects, fitTarget } = design;
  return { objects, fitTarget, savedDesign: design };
}

async function loadSvg(
  services: AppServices,
  bytes: Uint8Array,
): Promise<ToolInput> {
  const { objects, hasPhysicalSize, notices } = await storeSvg(services, bytes);
  const warnings = describeSvgNotices(notices);
  return { objects, isSizeUnknown: !hasPhysicalSize, warnings };
}

async function loadImage(
  services: AppServices,
  bytes: Uint8Array,
): Promise<ToolInput> {
  const image = await storeImageBytes(services, bytes);
  const scale = DEFAULT_LONG_SIDE_MM / Math.max(image.width, image.height);
  return { objects: [createImageObject('image', image, image.width * scale)] };
}

/** A file that is named neither `.json` nor `.svg` is told apart by its content. */
export async function loadInputFile(
  services: AppServices,
  file: string,
): Promise<ToolInput> {
  const extension = path.extname(file).toLowerCase();
  if (extension === '.json') {
    return loadDesign(services, file);
  }
  if (extension === '.svg') {
    return loadSvg(services, await readInputBytes(file, assertSvgSize));
  }
  const bytes = await readInputBytes(file, assertImageByteCount);
  return (isMarkup(bytes) ? loadSvg : loadImage)(services, bytes);
}

export async function createTextInput(
  services: AppServices,
  { text = '', fontId = DEFAULT_FONT_ID }: ToolOptions,
): Promise<ToolInput> {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new UsageError(`--text takes ${MAX_TEXT_LENGTH} characters at most.`);
  }
  const object = await createTextObject(
    getArtworkResolver(services),
    { text, fontId },
    { x: 0, y: 0 },
  );
  return { objects: [object] };
}

export function createGridInput(
  services: AppServices,
  size: number,
  { powerPercent, feedMmPerMin }: ToolOptions,
  preset: MaterialPreset,
  machine: Machine,
): Promise<ToolInput> {
  const defaults = createDefaultGridSpec(preset, getFeedLimit(machine));
  const spec = {
    size,
    minPowerPct: powerPercent?.[0] ?? defaults.minPowerPct,
    maxPowerPct: powerPercent?.[1] ?? defaults.maxPowerPct,
    minSpeedMmPerMin: feedMmPerMin?.[0] ?? defaults.minSpeedMmPerMin,
    maxSpeedMmPerMin: feedMmPerMin?.[1] ?? defaults.maxSpeedMmPerMin,
  };
  const { power, speed } = findGridFaults(spec, machine);
  if (power || speed) {
    const flag = power ? '--power-percent' : '--feed-mm-per-min';
    throw new UsageError(
      `${flag} needs MIN-MAX with MAX at least ${size - 1} above MIN.`,
    );
  }
  return createTestGrid(getArtworkResolver(services), spec);
}
