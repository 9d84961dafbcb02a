import type { Family } from './families';

export interface UploadForm {
  /** Only the fields that precede the file, as the firmware parses the body as a stream. */
  fields: Map<string, string>;
  filePath: string;
  text: string;
}

/** Parses as the family's web server does. Returns null when it would find no file. */
export function parseUploadForm(
  headers: Record<string, string | undefined>,
  body: string,
  family: Family,
): UploadForm | null {
  const contentType = headers['content-type'] ?? '';
  if (
    !contentType.startsWith('multipart/form-data') ||
    Number(headers['content-length']) !== body.length
  ) {
    return null;
  }
  const boundary = family.hasStrictMultipart
    ? contentType.slice(contentType.indexOf('=') + 1)
    : /boundary=([^;]+)/.exec(contentType)?.[1];
  const parts = `\r\n${body}`.split(`\r\n--${boundary}`).slice(1);
  if (!parts.pop()?.startsWith('--')) {
    return null;
  }
  const fields = new Map<string, string>();
  for (const part of parts) {
    const headerEnd = part.indexOf('\r\n\r\n');
    const [disposition, ...otherHeaders] = part
      .slice(2, headerEnd)
      .split('\r\n');
    const hasContentType = /^Content-Type:/i.test(otherHeaders[0] ?? '');
    const hasExtraHeader = otherHeaders.length > Number(hasContentType);
    const text =
      (family.hasStrictMultipart && hasExtraHeader ? '\r\n' : '') +
      part.slice(headerEnd + 4);
    const filePath = /; filename="([^"]*)"$/.exec(disposition)?.[1];
    if (filePath !== undefined) {
      return hasContentType ? { fields, filePath, text } : null;
    }
    fields.set(/; name="([^"]*)"/.exec(disposition)?.[1] ?? '', text);
  }
  return null;
}
