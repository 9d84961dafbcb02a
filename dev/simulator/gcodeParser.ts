/** A refused line. `code` is GRBL's `error:N`. */
export class GrblError extends Error {
  readonly code: number;

  constructor(code: number) {
    super(`error:${code}`);
    this.code = code;
  }
}

export const ERROR = {
  expectedLetter: 1,
  badNumber: 2,
  unknownCommand: 3,
  negativeValue: 4,
  homingDisabled: 5,
  notIdle: 8,
  locked: 9,
  lineTooLong: 14,
  malformedJog: 16,
  unsupported: 20,
  modalConflict: 21,
  missingFeed: 22,
  axisConflict: 24,
  repeatedWord: 25,
  missingAxis: 26,
  missingValue: 28,
  invalidTarget: 33,
  missingArcCenter: 35,
  unusedWord: 36,
  homingRequired: 46,
  readOnlySetting: 162,
} as const;

const MODAL_GROUPS = {
  motion: ['G0', 'G1', 'G2', 'G3'],
  nonModal: ['G4', 'G10', 'G53', 'G92', 'G92.1'],
  plane: ['G17'],
  units: ['G20', 'G21'],
  compensation: ['G40'],
  coordinateSystem: ['G54'],
  distance: ['G90', 'G91'],
  feedMode: ['G94'],
  programEnd: ['M2', 'M30'],
  spindle: ['M3', 'M4', 'M5'],
  coolant: ['M7', 'M8', 'M9'],
};
type ModalGroup = keyof typeof MODAL_GROUPS;

const GROUP_BY_COMMAND = new Map(
  Object.entries(MODAL_GROUPS).flatMap(([group, commands]) =>
    commands.map(command => [command, group as ModalGroup] as const),
  ),
);

export interface ParsedLine {
  commands: Partial<Record<ModalGroup, string>>;
  /** By upper-case letter. */
  values: Partial<Record<string, number>>;
}

const WORD_PATTERN = /([A-Z])([+-]?(?:\d+\.?\d*|\.\d+))?/y;

/** Splits `line` into commands and values, and throws what GRBL 1.1 would answer to bad syntax. */
export function parseLine(line: string): ParsedLine {
  const text = line.replace(/\([^)]*\)?|;.*|\s/g, '').toUpperCase();
  const parsed: ParsedLine = { commands: {}, values: {} };
  WORD_PATTERN.lastIndex = 0;
  while (WORD_PATTERN.lastIndex < text.length) {
    const match = WORD_PATTERN.exec(text);
    if (!match) {
      throw new GrblError(ERROR.expectedLetter);
    }
    const [, letter, digits] = match;
    if (digits === undefined) {
      throw new GrblError(ERROR.badNumber);
    }
    if (letter === 'G' || letter === 'M') {
      addCommand(parsed, `${letter}${Number(digits)}`);
    } else {
      addValue(parsed, letter, Number(digits));
    }
  }
  return parsed;
}

function addCommand({ commands }: ParsedLine, command: string): void {
  const group = GROUP_BY_COMMAND.get(command);
  if (!group) {
    throw new GrblError(ERROR.unsupported);
  }
  if (commands[group]) {
    throw new GrblError(
      group === 'motion' ? ERROR.axisConflict : ERROR.modalConflict,
    );
  }
  commands[group] = command;
}

function addValue({ values }: ParsedLine, letter: string, value: number): void {
  if (!'XYZIJFSNPL'.includes(letter)) {
    throw new GrblError(ERROR.unsupported);
  }
  if (values[letter] !== undefined) {
    throw new GrblError(ERROR.repeatedWord);
  }
  if (value < 0 && 'FSNP'.includes(letter)) {
    throw new GrblError(ERROR.negativeValue);
  }
  values[letter] = value;
}
