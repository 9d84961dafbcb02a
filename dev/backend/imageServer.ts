import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import { drawPlaceholderArt, drawPlaceholderSketch } from './placeholderImages';

const generationSchema = z.object({
  prompt: z.string().min(1),
  n: z.coerce.number().int().min(1).max(10).default(1),
  response_format: z.literal('b64_json'),
});
const editSchema = generationSchema.extend({ image: z.instanceof(Blob) });

export interface ImageServer {
  /** Ends in `/v1`. */
  url: string;
  receivedPrompts: string[];
  /** Makes the next request fail with status 500, or stay open until its client leaves. */
  setNextFault(fault: 'error' | 'stall'): void;
  close(): Promise<void>;
}

/** Speaks the OpenAI image protocol on loopback and returns pictures marked as placeholders. */
export async function startImageServer(): Promise<ImageServer> {
  const server = Fastify({ bodyLimit: 8e6, forceCloseConnections: true });
  const receivedPrompts: string[] = [];
  let nextFault: 'error' | 'stall' | null = null;

  async function sendImages(
    reply: FastifyReply,
    { prompt, n: imageCount }: z.infer<typeof generationSchema>,
    drawImage: (index: number) => Promise<Buffer>,
  ) {
    const fault = nextFault;
    nextFault = null;
    receivedPrompts.push(prompt);
    if (fault === 'stall') {
      return reply.hijack();
    }
    if (fault === 'error') {
      return reply.status(500).send({ error: { message: 'Requested fault' } });
    }
    const images = await Promise.all(
      Array.from({ length: imageCount }, (_, index) => drawImage(index)),
    );
    return reply.send({
      created: Math.floor(Date.now() / 1000),
      data: images.map(image => ({ b64_json: image.toString('base64') })),
    });
  }

  server.addContentTypeParser(
    'multipart/form-data',
    { parseAs: 'buffer' },
    async ({ headers }: FastifyRequest, body: Buffer) => {
      const form = await new Response(new Uint8Array(body), {
        headers: { 'content-type': String(headers['content-type']) },
      }).formData();
      // React Native's global type of FormData, which is not iterable, hides that of Node.
      return Object.fromEntries(form as unknown as Iterable<[string, unknown]>);
    },
  );

  server.post('/v1/images/generations', async ({ body }, reply) => {
    const input = generationSchema.parse(body);
    return sendImages(reply, input, index =>
      drawPlaceholderArt(input.prompt, index),
    );
  });

  server.post('/v1/images/edits', async ({ body }, reply) => {
    const input = editSchema.parse(body);
    const photo = Buffer.from(await input.image.arrayBuffer());
    return sendImages(reply, input, index =>
      drawPlaceholderSketch(photo, index),
    );
  });

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${origin}/v1`,
    receivedPrompts,
    setNextFault: fault => {
      nextFault = fault;
    },
    close: () => server.close(),
  };
}
