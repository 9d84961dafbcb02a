import { z } from 'zod';
import { AppError } from '../errors/AppError';
import type { HttpResponse } from './transport';

/** A size that the firmware may have rounded, such as "1.21 KB". */
export interface RoundedSize {
  byteCount: number;
  /** 0 for an exact size. */
  toleranceByteCount: number;
}

export interface CardListing {
  status: string;
  /** Keyed by upper-case file name. */
  fileSizes: Map<string, RoundedSize | null>;
  freeByteCount: number | null;
}

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

const sizeSchema = z.coerce.string();

const listingSchema = z.object({
  status: z.string().default(''),
  files: z.array(z.object({ name: z.string(), size: sizeSchema })).default([]),
  total: sizeSchema.optional(),
  used: sizeSchema.optional(),
});

function parseSize(text: string | undefined): RoundedSize | null {
  const match = text?.match(/^(\d+(?:\.(\d+))?)\s*([KMGT]?B)?$/i);
  if (!match) {
    return null;
  }
  const [, value, decimals = '', unit = 'B'] = match;
  const unitByteCount = 1024 ** SIZE_UNITS.indexOf(unit.toUpperCase());
  return {
    byteCount: Number(value) * unitByteCount,
    toleranceByteCount:
      unitByteCount === 1 ? 0 : unitByteCount / 10 ** decimals.length,
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Parses the reply to a listing, a deletion or an upload. HTTP 200 proves nothing: the firmware
 * reports failures in `status`, and answers an unknown URL with an HTML page.
 */
export function parseCardListing(
  response: HttpResponse,
  fallbackErrorCode: string,
): CardListing {
  const { data } = listingSchema.safeParse(parseJson(response.body));
  const status = data?.status ?? response.body.slice(0, 80);
  const details = { httpStatus: response.status, status };
  if (response.status === 401 || /^Authentication failed/i.test(status)) {
    throw new AppError('laserLoginRequired', details);
  }
  if (/^No SD card/i.test(status)) {
    throw new AppError('cardMissing', details);
  }
  if (/^Busy/i.test(status)) {
    throw new AppError('laserBusy', details);
  }
  if (response.status !== 200 || !data) {
    throw new AppError(fallbackErrorCode, details);
  }

  const total = parseSize(data.total);
  const used = parseSize(data.used);
  return {
    status,
    fileSizes: new Map(
      data.files.map(({ name, size }) => [
        name.replace(/^\//, '').toUpperCase(),
        parseSize(size),
      ]),
    ),
    freeByteCount:
      total?.byteCount && used ? total.byteCount - used.byteCount : null,
  };
}

/** Finds a file's exact size in the reply to the family's list command. */
export function findListedByteCount(
  lines: string[],
  fileName: string,
): number | null {
  for (const line of lines) {
    const match = line.match(/^\[FILE:\s*(?:\/sd)?\/?([^|]+)\|SIZE:(\d+)/i);
    if (match?.[1].toUpperCase() === fileName) {
      return Number(match[2]);
    }
  }
  return null;
}
