import { Command, InvalidArgumentError, Option } from 'commander';
import type { NumberRange } from '../../../schemas/common';
import { MIN_ITEM_SIZE_MM } from '../../../schemas/design';
import {
  OBJECT_SIZE_RANGE_MM,
  POSITION_RANGE_MM,
  type PhotoMode,
} from '../../../schemas/designObject';
import { LASER_MODELS, type LaserModel } from '../../../schemas/laserProfile';
import {
  BASE_MATERIAL_IDS,
  LINE_INTERVAL_RANGE_MM,
  OPERATIONS,
  POWER_RANGE_PCT,
  SPEED_RANGE_MMMIN,
  type BaseMaterialId,
  type Operation,
} from '../../../schemas/material';
import { FONTS } from '../../../src/catalog/fonts';
import { GRID_SIZE_RANGE } from '../../../src/engine/calibration/testGrid';
import { describeRange, parseNumber } from '../../../src/localization/numbers';

export interface ToolOptions {
  text?: string;
  gridSize?: number;
  outputFile: string;
  laserModel?: LaserModel;
  materialId?: BaseMaterialId;
  fontId?: string;
  /** One value or, for a grid, the minimum and the maximum. */
  powerPercent?: number[];
  feedMmPerMin?: number[];
  lineIntervalMm?: number;
  operation?: Operation;
  widthMm?: number;
  positionMm?: number[];
  /** A diameter, or a width and a height. */
  fitSizeMm?: number[];
  photoMode?: PhotoMode;
  laserReady?: boolean;
  removeBackground?: boolean;
  maskFile?: string;
  previewFile?: string;
}

const WIDTH_RANGE_MM = { ...OBJECT_SIZE_RANGE_MM, min: 0.1 };
const ITEM_SIZE_RANGE_MM = { ...OBJECT_SIZE_RANGE_MM, min: MIN_ITEM_SIZE_MM };

function createNumberParser(range: NumberRange) {
  return (text: string): number => {
    const value = parseNumber(text, range);
    if (value === null) {
      throw new InvalidArgumentError(describeRange(range));
    }
    return value;
  };
}

function createListParser(
  range: NumberRange,
  separator: RegExp,
  counts: number[],
) {
  return (text: string): number[] => {
    const parts = text.split(separator);
    if (!counts.includes(parts.length)) {
      throw new InvalidArgumentError(`Expected ${counts.join(' or ')} values.`);
    }
    return parts.map(createNumberParser(range));
  };
}

function createChoice(flags: string, help: string, values: readonly string[]) {
  return new Option(flags, help).choices(values);
}

export function createCommand(): Command {
  const fontIds = FONTS.map(({ id }) => id);
  return new Command('generate-gcode')
    .description("Writes a job's G-code with the app's own engine.")
    .argument('[input-file]', 'an SVG, an image or a Design JSON')
    .option('--text <string>', 'text to set; a newline starts a line')
    .addOption(
      new Option('--grid-size <n>', 'a test grid of n × n cells')
        .argParser(createNumberParser(GRID_SIZE_RANGE))
        .conflicts(['widthMm', 'fitSizeMm', 'operation']),
    )
    .requiredOption('--output-file <file>', 'the G-code file to write')
    .addOption(
      createChoice('--laser-model <model>', 'default A4_400', LASER_MODELS),
    )
    .addOption(
      createChoice('--material-id <id>', 'default wood', BASE_MATERIAL_IDS),
    )
    .addOption(createChoice('--font-id <id>', 'default: the first', fontIds))
    .option(
      '--power-percent <n>',
      'for every operation; MIN-MAX with --grid-size',
      createListParser(POWER_RANGE_PCT, /-/, [1, 2]),
    )
    .option(
      '--feed-mm-per-min <n>',
      'for every operation; MIN-MAX with --grid-size',
      createListParser(SPEED_RANGE_MMMIN, /-/, [1, 2]),
    )
    .option(
      '--line-interval-mm <n>',
      'for fills and dots; shading uses 0.8 of it',
      createNumberParser(LINE_INTERVAL_RANGE_MM),
    )
    .addOption(
      createChoice('--operation <name>', 'for all vectors', OPERATIONS),
    )
    .option(
      '--width-mm <n>',
      'scales the ink to this width',
      createNumberParser(WIDTH_RANGE_MM),
    )
    .option(
      '--position-mm <x,y>',
      "the ink's front-left corner; default 20,20",
      createListParser(POSITION_RANGE_MM, /,/, [2]),
    )
    .addOption(
      new Option('--fit-size-mm <size>', 'WxH, or a diameter, at the origin')
        .argParser(createListParser(ITEM_SIZE_RANGE_MM, /[x×]/i, [1, 2]))
        .conflicts(['widthMm', 'positionMm']),
    )
    .addOption(
      createChoice('--photo-mode <mode>', 'default dots', ['dots', 'shading']),
    )
    .option('--laser-ready', 'prepares each photo')
    .option('--remove-background', "removes each photo's background")
    .option('--mask-file <file>', "writes the photo's mask; white is kept")
    .option('--preview-file <file>', 'writes a PNG of the burnt piece');
}
