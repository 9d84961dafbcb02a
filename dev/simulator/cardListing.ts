import type { HttpResponse } from '../../src/laser/transport';
import type { Hardware } from './Hardware';

export function createStatusResponse(status: string): HttpResponse {
  return { status: 200, body: JSON.stringify({ status }) };
}

export function createNoCardResponse({ family }: Hardware): HttpResponse {
  return family.noCardStatus
    ? createStatusResponse(family.noCardStatus)
    : { status: 400, body: '' };
}

export function createListingResponse(
  { card, family, options }: Hardware,
  status: string,
): HttpResponse {
  const files = card
    .listFiles()
    .filter(({ name }) => family.listedNamePattern.test(name))
    .map(({ name, text }) => ({
      name,
      shortname: name,
      size: family.hasExactListedSize
        ? String(text.length)
        : formatByteCount(text.length),
      datetime: '',
    }));
  const listing = {
    files,
    path: '/',
    total: formatByteCount(options.cardCapacityBytes),
    used: formatByteCount(card.usedByteCount),
    occupation: String(
      Math.floor(
        (100 * card.usedByteCount) / Math.max(options.cardCapacityBytes, 1),
      ),
    ),
    status,
  };
  return { status: 200, body: JSON.stringify(listing) };
}

function formatByteCount(byteCount: number): string {
  const exponent = [3, 2, 1].find(candidate => byteCount >= 1024 ** candidate);
  return exponent
    ? `${(byteCount / 1024 ** exponent).toFixed(2)} ${'KMG'[exponent - 1]}B`
    : `${byteCount} B`;
}
