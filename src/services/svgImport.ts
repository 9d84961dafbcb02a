import { fromBase64 } from '@exodus/bytes/base64.js';
import { nanoid } from '@reduxjs/toolkit';
import {
  listMediaPaths,
  type DesignObject,
  type ImageObject,
} from '../../schemas/designObject';
import { createSvgObject, placeSvgBitmap } from '../engine/design/svgObject';
import { createImageObject } from '../engine/image/imageObject';
import { assertSvgSize } from '../engine/svg/importSvg';
import type { SvgBitmap, SvgDrawing } from '../engine/svg/types';
import { throwIfAborted, type TaskOptions } from '../engine/task';
import { AppError, hasErrorCode } from '../errors/AppError';
import type { AppServices } from './AppServices';
import { getArtworkResolver } from './artworkResolver';
import { storeImageBytes } from './imageImport';
import { createMediaPath } from './mediaFiles';

export interface SvgImport
  extends Pick<SvgDrawing, 'hasPhysicalSize' | 'notices'> {
  /** The embedded bitmaps, then the vectors, at the file's own size and near the origin. */
  objects: DesignObject[];
}

/** Returns null for a bitmap that cannot be decoded. */
async function storeBitmap(
  services: AppServices,
  bitmap: SvgBitmap,
  mmPerUnit: number,
): Promise<ImageObject | null> {
  try {
    const image = await storeImageBytes(
      services,
      fromBase64(bitmap.base64.replace(/\s|%0[AD]/gi, '')),
    );
    const object = createImageObject(nanoid(), image, 1);
    return placeSvgBitmap(object, image, bitmap, mmPerUnit);
  } catch (error) {
    if (hasErrorCode(error, 'imageNotStored')) {
      throw error;
    }
    return null;
  }
}

/** Removes the files of an import that the user did not add to the design. */
export async function discardSvgImport(
  { files }: AppServices,
  objects: DesignObject[],
): Promise<void> {
  for (const path of objects.flatMap(listMediaPaths)) {
    await files.removePath(path);
  }
}

/** Stores an SVG file and returns it as design objects. A refused file leaves nothing stored. */
export async function storeSvg(
  services: AppServices,
  bytes: Uint8Array,
  options: TaskOptions = {},
): Promise<SvgImport> {
  assertSvgSize(bytes.length);
  const sourceUri = createMediaPath('svg');
  const objects: DesignObject[] = [];
  try {
    await services.files.writeBytes(sourceUri, bytes).catch(cause => {
      throw new AppError('svgNotStored', {}, { cause });
    });
    const composed = await getArtworkResolver(services).loadSvg(
      { sourceUri, operationsByColor: {} },
      options,
    );
    const { bitmaps, mmPerUnit, hasPhysicalSize } = composed.drawing;
    const notices = [...composed.drawing.notices];
    for (const bitmap of bitmaps) {
      const object = await storeBitmap(services, bitmap, mmPerUnit);
      if (object) {
        objects.push(object);
      } else if (!notices.some(({ kind }) => kind === 'bitmapSkipped')) {
        notices.push({ kind: 'bitmapSkipped', details: {} });
      }
      throwIfAborted(options.signal);
    }
    const svgObject = createSvgObject(composed, sourceUri);
    if (svgObject) {
      objects.push(svgObject);
    } else if (objects.length > 0) {
      await services.files.removePath(sourceUri);
    } else {
      throw new AppError(notices.length > 0 ? 'svgAllSkipped' : 'svgEmpty');
    }
    return { objects, hasPhysicalSize, notices };
  } catch (error) {
    await services.files.removePath(sourceUri);
    await discardSvgImport(services, objects);
    throw error;
  }
}
