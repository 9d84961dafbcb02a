import type { HttpUploadRequest } from '../../src/laser/transport';

const MAX_CHUNK_BYTE_COUNT = 16 * 1024;
const MIN_CHUNK_COUNT = 4;

export type ReadFileBytes = (filePath: string) => Promise<Uint8Array>;

export async function createUploadBody(
  request: HttpUploadRequest,
  readFileBytes: ReadFileBytes,
): Promise<Buffer> {
  const fileBytes = await readFileBytes(request.filePath);
  return Buffer.concat([
    Buffer.from(request.bodyPrefix),
    fileBytes,
    Buffer.from(request.bodySuffix),
  ]);
}

/** Reports each chunk once the consumer has taken it. A small body is split too, so it shows progress. */
export function* splitIntoChunks(
  body: Buffer,
  onProgress: HttpUploadRequest['onProgress'],
): Generator<Buffer> {
  const chunkByteCount = Math.min(
    MAX_CHUNK_BYTE_COUNT,
    Math.ceil(body.length / MIN_CHUNK_COUNT),
  );
  for (let offset = 0; offset < body.length; offset += chunkByteCount) {
    const chunk = body.subarray(offset, offset + chunkByteCount);
    yield chunk;
    onProgress(offset + chunk.length, body.length);
  }
}
