import { AppError } from '../errors/AppError';
import { parseCardListing, type CardListing } from './cardListing';
import { REPLY_TIMEOUT_MS, runWithTimeout } from './timeouts';
import type { HttpResponse, LaserAddress, LaserTransport } from './transport';

/** A large file takes minutes, so only a stall times out. */
const UPLOAD_STALL_TIMEOUT_MS = 20000;

/** Generous assumptions, not measurements: a phone's socket buffer, and a slow card. */
const SOCKET_BUFFER_BYTES = 1000000;
const MIN_BYTES_PER_MS = 10;

/** Mounting a large card takes seconds. */
const CARD_TIMEOUT_MS = 2 * REPLY_TIMEOUT_MS;

const BOUNDARY = 'EmberflyBoundary7MA4YWxkTrZu0gW';

export interface UploadFile {
  /** The name on the card. */
  fileName: string;
  /** Relative to the app's data directory. */
  filePath: string;
  byteCount: number;
}

export interface UploadOptions {
  signal: AbortSignal;
  onProgress(sentByteCount: number, totalByteCount: number): void;
}

/**
 * The ESP32 web server accepts only these headers, in this order, and skips its size check unless
 * the field `<path>S` precedes the file. React Native's FormData can produce neither.
 */
function createBodyPrefix({ fileName, byteCount }: UploadFile): string {
  return [
    `--${BOUNDARY}`,
    'Content-Disposition: form-data; name="path"',
    '',
    '/',
    `--${BOUNDARY}`,
    `Content-Disposition: form-data; name="/${fileName}S"`,
    '',
    byteCount,
    `--${BOUNDARY}`,
    `Content-Disposition: form-data; name="myfile[]"; filename="/${fileName}"`,
    'Content-Type: application/octet-stream',
    '',
    '',
  ].join('\r\n');
}

/** The laser's web server, which holds the SD card's upload, listing and deletion. */
export class LaserHttp {
  constructor(
    private readonly transport: LaserTransport,
    private readonly address: LaserAddress,
  ) {}

  async listCard(signal?: AbortSignal): Promise<CardListing> {
    const response = await this.sendGet('/upload?path=%2F', signal);
    return parseCardListing(response, 'cardUnreadable');
  }

  async deleteFile(fileName: string, signal?: AbortSignal): Promise<void> {
    await this.sendGet(
      `/upload?path=%2F&action=delete&filename=${fileName}`,
      signal,
    );
  }

  async requestFirmwareInfo(signal: AbortSignal): Promise<void> {
    await this.sendGet('/command?plain=%5BESP800%5D', signal);
  }

  /** Returns the listing in the laser's reply, without judging it. */
  async sendFile(
    file: UploadFile,
    { signal, onProgress }: UploadOptions,
  ): Promise<CardListing> {
    const response = await runWithTimeout(
      {
        timeoutMs: UPLOAD_STALL_TIMEOUT_MS,
        errorCode: 'uploadStalled',
        signal,
      },
      (uploadSignal, restartTimer) =>
        this.transport
          .sendUpload({
            ...this.address,
            // FluidNC 4 reads the size only from the query.
            path: `/upload?path=%2F&%2F${file.fileName}S=${file.byteCount}`,
            signal: uploadSignal,
            contentType: `multipart/form-data; boundary=${BOUNDARY}`,
            bodyPrefix: createBodyPrefix(file),
            filePath: file.filePath,
            bodySuffix: `\r\n--${BOUNDARY}--\r\n`,
            onProgress(sentByteCount, totalByteCount) {
              // After the last byte is reported, the socket's buffer drains without any progress.
              const bufferedByteCount =
                sentByteCount < totalByteCount
                  ? 0
                  : Math.min(totalByteCount, SOCKET_BUFFER_BYTES);
              restartTimer(bufferedByteCount / MIN_BYTES_PER_MS);
              onProgress(sentByteCount, totalByteCount);
            },
          })
          .catch(cause => {
            throw new AppError('uploadInterrupted', {}, { cause });
          }),
    );
    return parseCardListing(response, 'uploadRejected');
  }

  private sendGet(path: string, signal?: AbortSignal): Promise<HttpResponse> {
    return runWithTimeout(
      { timeoutMs: CARD_TIMEOUT_MS, errorCode: 'laserHttpFailed', signal },
      requestSignal =>
        this.transport
          .sendGet({ ...this.address, path, signal: requestSignal })
          .catch(cause => {
            throw new AppError('laserHttpFailed', { path }, { cause });
          }),
    );
  }
}
