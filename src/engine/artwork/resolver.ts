import type { Design } from '../../../schemas/design';
import type { DesignObject, TextObject } from '../../../schemas/designObject';
import { AppError } from '../../errors/AppError';
import { createAsyncCache } from '../asyncCache';
import { createPathOutline, parsePathFile } from '../drawing/pathFile';
import { calculateBounds } from '../geometry/bounds';
import {
  createToneRampLayer,
  resolveImageLayer,
} from '../image/resolveImageLayer';
import { createShapeOutline } from '../shapes/shapeOutline';
import { createSvgLoader, type SvgLoader } from '../svg/svgLoader';
import { createTimeSlicer, throwIfAborted } from '../task';
import { createFontLoader, type FontLoader } from '../text/fontLoader';
import { layOutText } from '../text/layOutText';
import { findMissingCharacters } from '../text/shapeLine';
import { createArtOutline } from './artOutline';
import {
  calculateInkBounds,
  stretchLayersToBox,
  transformLayers,
} from './layers';
import { getObjectMatrix } from './objectMatrix';
import { createOutlineLayers, type Outline } from './outline';
import type { Artwork, ArtworkLayer, ArtworkLoaders } from './types';

export interface ResolveOptions {
  isDarkMaterial: boolean;
  signal?: AbortSignal;
}

export interface ArtworkResolver {
  /**
   * Returns the object's layers in its own box; `getObjectMatrix` places them on the bed. Text is
   * drawn without the characters that its font lacks.
   */
  resolveObjectLayers(
    object: DesignObject,
    options: ResolveOptions,
  ): Promise<ArtworkLayer[]>;
  /** Returns what `design` burns. Throws `missingCharacters` rather than leave any out. */
  resolveArtwork(
    design: Pick<Design, 'objects'>,
    options: ResolveOptions,
  ): Promise<Artwork>;
  /** As `resolveArtwork`, but for display: text is drawn without its missing characters. */
  resolveDraftArtwork(
    design: Pick<Design, 'objects'>,
    options: ResolveOptions,
  ): Promise<Artwork>;
  findMissingCharacters(
    payload: Pick<TextObject['payload'], 'text' | 'fontId'>,
  ): Promise<string[]>;
  loadFont: FontLoader;
  loadSvg: SvgLoader;
}

const OBJECT_CACHE_CAPACITY = 256;
const FILE_CACHE_CAPACITY = 8;

/** Leaves out the position, rotation and flips, so that moving an object resolves nothing again. */
function getShapeKey(object: DesignObject): string {
  const { kind, payload, w_mm, h_mm, operation } = object;
  return JSON.stringify([kind, payload, w_mm, h_mm, operation]);
}

function applyEngraveSettings(
  layers: ArtworkLayer[],
  { engraveSettings }: DesignObject,
): ArtworkLayer[] {
  return engraveSettings
    ? layers.map(layer =>
        layer.kind === 'fill' ? { ...layer, settings: engraveSettings } : layer,
      )
    : layers;
}

export function createArtworkResolver(
  loaders: ArtworkLoaders,
): ArtworkResolver {
  const loadFont = createFontLoader(loaders);
  const loadSvg = createSvgLoader(readFile, loadFont);
  const loadLayers = createAsyncCache<ArtworkLayer[]>(OBJECT_CACHE_CAPACITY);
  const loadPathOutline = createAsyncCache<Outline>(FILE_CACHE_CAPACITY);

  async function readFile(path: string): Promise<Uint8Array> {
    try {
      return await loaders.readBytes(path);
    } catch (cause) {
      throw new AppError('artworkFileMissing', { path }, { cause });
    }
  }

  async function createVectorLayers(
    object: Exclude<DesignObject, { kind: 'image' }>,
  ): Promise<ArtworkLayer[]> {
    const stretchOutline = (outline: Outline) =>
      stretchLayersToBox(
        createOutlineLayers(outline, object.operation),
        object,
        calculateBounds(outline.rings),
      );
    switch (object.kind) {
      case 'text': {
        const font = await loadFont(object.payload.fontId);
        return stretchOutline({
          rings: await layOutText(font, object.payload),
        });
      }
      case 'shape':
        return createOutlineLayers(
          createShapeOutline(object.payload, object.w_mm, object.h_mm),
          object.operation,
        );
      case 'art': {
        const sizeMm = Math.max(object.w_mm, object.h_mm);
        return stretchOutline(createArtOutline(object.payload.artId, sizeMm));
      }
      case 'path': {
        const { pointsUri } = object.payload;
        return stretchOutline(
          await loadPathOutline(pointsUri, async () =>
            createPathOutline(parsePathFile(await readFile(pointsUri))),
          ),
        );
      }
      case 'svg': {
        const { layers, bounds } = await loadSvg(object.payload);
        return stretchLayersToBox(layers, object, bounds);
      }
    }
  }

  async function resolveObjectLayers(
    object: DesignObject,
    options: ResolveOptions,
  ): Promise<ArtworkLayer[]> {
    throwIfAborted(options.signal);
    if (object.kind === 'image') {
      return [await resolveImageLayer(object, loaders, options)];
    }
    if (object.kind === 'shape' && object.payload.type === 'toneRamp') {
      return [createToneRampLayer(object)];
    }
    const layers = await loadLayers(getShapeKey(object), () =>
      createVectorLayers(object),
    );
    return applyEngraveSettings(layers, object);
  }

  async function resolveDraftArtwork(
    { objects }: Pick<Design, 'objects'>,
    options: ResolveOptions,
  ): Promise<Artwork> {
    const slicer = createTimeSlicer(options);
    const layersByObject: ArtworkLayer[][] = [];
    for (const object of objects) {
      const boxLayers = await resolveObjectLayers(object, options);
      layersByObject.push(transformLayers(boxLayers, getObjectMatrix(object)));
      if (slicer.isDue()) {
        await slicer.yieldToUi();
      }
    }
    const layers = layersByObject.flat();
    return { layers, bounds: calculateInkBounds(layers) };
  }

  async function resolveArtwork(
    design: Pick<Design, 'objects'>,
    options: ResolveOptions,
  ): Promise<Artwork> {
    for (const object of design.objects) {
      if (object.kind === 'text') {
        const font = await loadFont(object.payload.fontId);
        const missing = findMissingCharacters(font.face, object.payload.text);
        if (missing.length > 0) {
          throw new AppError('missingCharacters', {
            font: font.family,
            characters: missing.join(' '),
          });
        }
      }
    }
    return resolveDraftArtwork(design, options);
  }

  return {
    resolveObjectLayers,
    resolveArtwork,
    resolveDraftArtwork,
    findMissingCharacters: async ({ fontId, text }) =>
      findMissingCharacters((await loadFont(fontId)).face, text),
    loadFont,
    loadSvg,
  };
}
