import { appendFile, writeFile } from 'node:fs/promises';
import type { Design } from '../../../schemas/design';
import {
  baseMaterialIdSchema,
  OPERATIONS,
  type MaterialPreset,
} from '../../../schemas/material';
import {
  createLaserProfile,
  LASER_MODEL_SPECS,
} from '../../../src/catalog/laserModels';
import {
  createBuiltInPreset,
  DEFAULT_MATERIAL_ID,
} from '../../../src/catalog/materials';
import {
  getBoundsHeight,
  getBoundsWidth,
} from '../../../src/engine/geometry/bounds';
import {
  getJobSettings,
  hasFireRisk,
} from '../../../src/engine/material/materialSettings';
import { buildJob } from '../../../src/engine/toolpath/buildJob';
import { createMachine } from '../../../src/laser/machine';
import { describeFailure } from '../../../src/localization/describeError';
import { i18n } from '../../../src/localization/i18n';
import type { AppServices } from '../../../src/services/AppServices';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import { createDesign } from '../../../src/store/editor/draftThunks';
import { SIMULATOR_ENDPOINT } from '../../simulator/endpoint';
import { createNodeFileStore } from '../../standIns/nodeFileStore';
import { createNodeImageCodec } from '../../standIns/nodeImageCodec';
import { UsageError } from '../UsageError';
import { editObject, placeDesign } from './editDesign';
import { createGridInput, createTextInput, loadInputFile } from './loadInput';
import type { ToolOptions } from './options';
import { writeMask, writePreview } from './writePictures';

const DEFAULT_LASER_MODEL = 'A4_400';

function assertConsistentOptions(
  inputFile: string | undefined,
  { text, gridSize, powerPercent, feedMmPerMin }: ToolOptions,
): void {
  const inputs = [inputFile, text, gridSize];
  if (inputs.filter(input => input !== undefined).length !== 1) {
    throw new UsageError('Give one of an input file, --text and --grid-size.');
  }
  const valueCount = gridSize ? 2 : 1;
  if (
    [powerPercent, feedMmPerMin].some(
      values => values && values.length !== valueCount,
    )
  ) {
    throw new UsageError(
      'Power and feed take MIN-MAX with --grid-size, and one value otherwise.',
    );
  }
}

/** An option wins over the saved design, and that over the default. */
function chooseEquipment(options: ToolOptions, savedDesign?: Design) {
  const model =
    options.laserModel ?? savedDesign?.laserModelId ?? DEFAULT_LASER_MODEL;
  const defaults = createLaserProfile(model, SIMULATOR_ENDPOINT);
  const power_w =
    LASER_MODEL_SPECS[model].power_w ??
    savedDesign?.laserPower_w ??
    defaults.power_w;
  const { data: materialId } = baseMaterialIdSchema.safeParse(
    options.materialId ?? savedDesign?.materialId ?? DEFAULT_MATERIAL_ID,
  );
  if (!materialId) {
    throw new UsageError('The design has a custom preset. Give --material-id.');
  }
  const preset = createBuiltInPreset(materialId, { model, power_w });
  const lineInterval_mm = options.lineIntervalMm ?? preset.lineInterval_mm;
  return {
    machine: createMachine(defaults, null),
    preset: { ...preset, lineInterval_mm },
  };
}

function createOverrides(
  preset: MaterialPreset,
  { gridSize, powerPercent, feedMmPerMin }: ToolOptions,
  savedDesign?: Design,
): Design['settingsOverrides'] {
  const keepsEdits =
    savedDesign?.materialId === preset.id &&
    savedDesign.laserModelId === preset.laserModel;
  const settings = getJobSettings(
    preset,
    keepsEdits ? savedDesign.settingsOverrides : {},
  );
  const overrides: Design['settingsOverrides'] = {};
  for (const operation of gridSize ? [] : OPERATIONS) {
    const current = settings[operation];
    overrides[operation] = current
      ? {
          ...current,
          power_pct: powerPercent?.[0] ?? current.power_pct,
          speed_mmmin: feedMmPerMin?.[0] ?? current.speed_mmmin,
        }
      : undefined;
  }
  return overrides;
}

/** The engine and the importers use no service but these two. */
function createEngineServices(): AppServices {
  const files = createNodeFileStore();
  return { files, imageCodec: createNodeImageCodec(files) } as AppServices;
}

/** Replaces `file` with the first chunk, so that a refused job leaves an existing file as it was. */
function createChunkWriter(file: string) {
  let writeText = writeFile as typeof appendFile;
  return async (text: string) => {
    await writeText(file, text).catch((error: Error) => {
      throw new UsageError(`Couldn't write ${file}: ${error.message}`);
    });
    writeText = appendFile;
  };
}

export async function generateJobFile(
  inputFile: string | undefined,
  options: ToolOptions,
) {
  assertConsistentOptions(inputFile, options);
  const services = createEngineServices();
  const fileInput = inputFile ? await loadInputFile(services, inputFile) : null;
  const { machine, preset } = chooseEquipment(options, fileInput?.savedDesign);
  const input =
    fileInput ??
    (await (options.gridSize
      ? createGridInput(services, options.gridSize, options, preset, machine)
      : createTextInput(services, options)));

  const objects = await Promise.all(
    input.objects.map(object => editObject(services, object, options)),
  );
  const draft = {
    ...createDesign(preset, objects),
    fitTarget: input.fitTarget,
    settingsOverrides: createOverrides(preset, options, input.savedDesign),
  };
  const design = await placeDesign(services, draft, input, options, machine);
  const request = {
    artwork: await getArtworkResolver(services).resolveArtwork(design, {
      isDarkMaterial: preset.dark,
    }),
    settings: getJobSettings(preset, design.settingsOverrides),
    machine,
  };
  if (options.maskFile) {
    await writeMask(services, design, options.maskFile);
  }
  const { bounds, ...job } = await buildJob(request, {
    writeChunk: createChunkWriter(options.outputFile),
  });
  if (options.previewFile) {
    const file = options.previewFile;
    await writePreview(services, request, bounds, design, preset, file);
  }

  const warnings = [
    ...(input.warnings ?? []),
    ...job.warnings.map(describeFailure),
  ];
  if (input.isSizeUnknown && !options.widthMm && !options.fitSizeMm) {
    warnings.push(i18n.t('svgImport.size.unknown'));
  }
  if (hasFireRisk(preset, design)) {
    warnings.push(i18n.t('burn.confirm.fireRisk'));
  }
  const roundValue = (value: number) => Number(value.toFixed(3));
  return {
    widthMm: roundValue(getBoundsWidth(bounds)),
    heightMm: roundValue(getBoundsHeight(bounds)),
    estimatedSeconds: roundValue(job.estimatedSeconds),
    byteCount: job.byteCount,
    warnings,
  };
}
