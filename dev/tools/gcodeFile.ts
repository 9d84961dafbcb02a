import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { UsageError } from './UsageError';

/** Grbl_ESP32 and MKS take a longer line for the end of the file, and report success. */
const MAX_LINE_BYTE_COUNT = 254;

/** `M2` and `M30` end the program, which turns the beam off as `M5` does. */
const BEAM_COMMANDS = [2, 3, 4, 5, 30];
const BEAM_ON_COMMANDS = [3, 4];

/** Returns the values of the words that start with `letter`, in order, ignoring comments. */
export function listWordValues(gcode: string, letter: string): number[] {
  const code = gcode.replace(/\(.*?\)|;.*|[ \t]/g, '');
  const words = code.matchAll(new RegExp(`${letter}([\\d.]+)`, 'gi'));
  return Array.from(words, ([, value]) => Number(value));
}

function isBeamLeftOn(gcode: string): boolean {
  const lastCommand = listWordValues(gcode, 'M')
    .filter(value => BEAM_COMMANDS.includes(value))
    .at(-1);
  return BEAM_ON_COMMANDS.some(command => command === lastCommand);
}

/** Returns the text without a byte order mark, which the firmware would read as commands. */
export async function readGcodeFile(path: string): Promise<string> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new UsageError(`Couldn't read ${path}: ${error.message}`);
  });
  const text = legacyHookDecode(bytes);
  if (text.trim() === '' || text.includes('\0')) {
    throw new UsageError(`${path} holds no G-code.`);
  }
  const longLineIndex = text
    .split('\n')
    .findIndex(line => Buffer.byteLength(line) > MAX_LINE_BYTE_COUNT);
  if (longLineIndex >= 0) {
    throw new UsageError(
      `Line ${
        longLineIndex + 1
      } of ${path} is longer than the laser's limit of ${MAX_LINE_BYTE_COUNT} bytes.`,
    );
  }
  if (isBeamLeftOn(text)) {
    throw new UsageError(
      `${path} would leave the beam on: it has no M5 at its end, so it may have been cut short.`,
    );
  }
  // Grbl_ESP32 can drop a last line that has no line end.
  return text.endsWith('\n') ? text : `${text}\n`;
}
