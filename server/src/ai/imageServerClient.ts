import sharp from 'sharp';
import { z } from 'zod';
import { MAX_AI_RESULT_COUNT } from '../../../schemas/api/ai';
import type { ImageServerConfig } from '../config';
import { MAX_IMAGE_PIXEL_COUNT } from '../media/uploads';

const REQUEST_SIDE_PX = 512;
const MAX_RESULT_SIDE_PX = 1024;
const STYLE_PROMPT =
  'black ink line art on a plain white background, high contrast, for laser engraving';

const responseSchema = z.object({
  data: z.array(z.object({ b64_json: z.string() })).min(1),
});

/**
 * Image servers read angle brackets as generation parameters and a vertical bar as the start of a
 * negative prompt. Without those and control characters, the user's text is only a description.
 */
function toPlainText(prompt: string): string {
  return prompt.replace(/[<>|\p{Cc}\s]+/gu, ' ').trim();
}

/** Re-encoding also drops the metadata, such as a photo's location. */
function encodePng(image: Buffer, maxSidePx: number): Promise<Buffer> {
  return sharp(image, { limitInputPixels: MAX_IMAGE_PIXEL_COUNT })
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
}

function createFields({ model }: ImageServerConfig, subject: string) {
  return {
    ...(model ? { model } : {}),
    prompt: `${subject}, ${STYLE_PROMPT}`,
    n: MAX_AI_RESULT_COUNT,
    size: `${REQUEST_SIDE_PX}x${REQUEST_SIDE_PX}`,
    response_format: 'b64_json',
  };
}

async function requestImages(
  { url, apiKey, timeoutMs }: ImageServerConfig,
  operation: 'generations' | 'edits',
  body: Blob | FormData,
  signal: AbortSignal,
): Promise<Buffer[]> {
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new Error(`Image server timeoutMs=${timeoutMs}`)),
    timeoutMs,
  );
  try {
    const response = await fetch(`${url}/images/${operation}`, {
      method: 'POST',
      headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
      body,
      signal: AbortSignal.any([signal, timeout.signal]),
    });
    // The error's body is not logged: it can quote the prompt or the key.
    if (!response.ok) {
      throw new Error(`Image server ${operation} status=${response.status}`);
    }
    const { data } = responseSchema.parse(await response.json());
    return await Promise.all(
      data
        .slice(0, MAX_AI_RESULT_COUNT)
        .map(({ b64_json }) =>
          encodePng(Buffer.from(b64_json, 'base64'), MAX_RESULT_SIDE_PX),
        ),
    );
  } finally {
    clearTimeout(timer);
  }
}

/** Returns 1 to 4 PNG files. */
export function generateArt(
  config: ImageServerConfig,
  prompt: string,
  signal: AbortSignal,
): Promise<Buffer[]> {
  const json = JSON.stringify(createFields(config, toPlainText(prompt)));
  const body = new Blob([json], { type: 'application/json' });
  return requestImages(config, 'generations', body, signal);
}

/** Returns 1 to 4 PNG files. */
export async function generateSketches(
  config: ImageServerConfig,
  photo: Buffer,
  signal: AbortSignal,
): Promise<Buffer[]> {
  const body = new FormData();
  const fields = createFields(config, 'Redraw this photo as a sketch');
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, String(value));
  }
  const png = new Uint8Array(await encodePng(photo, REQUEST_SIDE_PX));
  body.append('image', new Blob([png], { type: 'image/png' }), 'photo.png');
  return requestImages(config, 'edits', body, signal);
}
