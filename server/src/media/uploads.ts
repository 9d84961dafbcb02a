import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import sharp from 'sharp';
import {
  MAX_VECTOR_BYTES,
  type MediaContentType,
} from '../../../schemas/api/media';
import { ApiError } from '../http/ApiError';

export const MAX_IMAGE_PIXEL_COUNT = 64e6;

export interface Upload {
  contentType: MediaContentType;
  content: Buffer;
}

const IMAGE_SIGNATURES = {
  'image/png': Buffer.from([0x89, 0x50, 0x4e, 0x47]),
  'image/jpeg': Buffer.from([0xff, 0xd8, 0xff]),
};

export function isImageType(
  contentType: MediaContentType,
): contentType is keyof typeof IMAGE_SIGNATURES {
  return contentType in IMAGE_SIGNATURES;
}

async function checkContent({ contentType, content }: Upload): Promise<void> {
  if (isImageType(contentType)) {
    // The signature keeps every other format away from sharp's decoders.
    const signature = IMAGE_SIGNATURES[contentType];
    if (!content.subarray(0, signature.length).equals(signature)) {
      throw new Error('The signature does not match');
    }
    // Only a decode finds a truncated file.
    await sharp(content, {
      limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
      failOn: 'error',
    })
      .resize(16, 16)
      .raw()
      .toBuffer();
  } else if (contentType === 'application/json') {
    JSON.parse(content.toString());
  } else if (!/[<:]svg[\s>/]/.test(content.toString().replaceAll('\0', ''))) {
    // Without its zero bytes, the markup of UTF-16 reads as ASCII. The app's importer parses it.
    throw new Error('The root element is missing');
  }
}

/** Makes `contentTypes` the only request bodies of the scope, and keeps their bytes unparsed. */
export function acceptUploads(
  scope: FastifyInstance,
  contentTypes: MediaContentType[],
): void {
  scope.removeAllContentTypeParsers();
  for (const contentType of contentTypes) {
    scope.addContentTypeParser(
      contentType,
      { parseAs: 'buffer' },
      async (_request: FastifyRequest, content: Buffer): Promise<Upload> => ({
        contentType,
        content,
      }),
    );
  }
}

/** Returns the body of a request in a scope of `acceptUploads`, once its content matches its type. */
export async function readUpload({ body }: FastifyRequest): Promise<Upload> {
  const upload = body as Upload | undefined;
  if (!upload) {
    throw new ApiError('invalidMedia', 'The body is empty');
  }
  const { contentType, content } = upload;
  if (!isImageType(contentType) && content.length > MAX_VECTOR_BYTES) {
    throw new ApiError('payloadTooLarge', `maxBytes=${MAX_VECTOR_BYTES}`);
  }
  await checkContent(upload).catch(cause => {
    throw new ApiError('invalidMedia', `The body is not ${contentType}`, {
      cause,
    });
  });
  return upload;
}

/** The headers stop a browser from running an uploaded SVG's scripts on this origin. */
export function sendFile(
  reply: FastifyReply,
  { contentType, content }: Upload,
) {
  return reply
    .type(contentType)
    .header('content-disposition', 'attachment')
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(content);
}
