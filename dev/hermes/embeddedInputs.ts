import { Buffer } from 'buffer';

/** Base64 in pieces, so that decoding a large input needs little memory beyond the input itself. */
export type EmbeddedInputs = Record<
  string,
  { byteCount: number; pieces: string[] }
>;

const PIECE_BYTE_COUNT = 48 * 1024;

/** The programs have no file access, so their inputs travel as a literal in the script. */
export async function embedInputs(
  names: string[],
  readInput: (name: string) => Promise<Uint8Array>,
): Promise<EmbeddedInputs> {
  const inputs: EmbeddedInputs = {};
  for (const name of names) {
    const bytes = Buffer.from(await readInput(name));
    const pieces: string[] = [];
    for (let start = 0; start < bytes.length; start += PIECE_BYTE_COUNT) {
      pieces.push(bytes.toString('base64', start, start + PIECE_BYTE_COUNT));
    }
    inputs[name] = { byteCount: bytes.length, pieces };
  }
  return inputs;
}

export function extractInputs(inputs: EmbeddedInputs): Map<string, Uint8Array> {
  return new Map(
    Object.entries(inputs).map(([name, { byteCount, pieces }]) => {
      const bytes = new Uint8Array(byteCount);
      pieces.forEach((piece, index) =>
        bytes.set(Buffer.from(piece, 'base64'), index * PIECE_BYTE_COUNT),
      );
      return [name, bytes];
    }),
  );
}
