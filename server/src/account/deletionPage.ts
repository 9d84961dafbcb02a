import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import {
  emailStartRequestSchema,
  emailVerifyRequestSchema,
} from '../../../schemas/api/auth';
import type { ApiErrorCode } from '../../../schemas/api/errors';
import { consumeEmailCode, sendEmailCode } from '../auth/emailCodes';
import type { ServerContext } from '../context';
import { prepareErrorReply, toApiError } from '../http/handleError';
import { parseInput } from '../http/parseInput';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
} from './deletionPageHtml';
import { deleteUser } from './users';

const ERROR_TEXTS: Partial<Record<ApiErrorCode, string>> = {
  invalidRequest: 'Check what you entered and try again.',
  invalidCode: "That code isn't right. Check the e-mail and try again.",
  codeExpired: 'That code has expired. Ask for a new one.',
  rateLimited: 'Too many tries. Wait a while and try again.',
};

function sendPage(reply: FastifyReply, html: string) {
  return reply.type('text/html; charset=utf-8').send(html);
}

/** Google Play requires a way to delete the account without the app. */
export function registerDeletionPage(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const purpose = 'deleteAccount';
  server.register(formBody);

  server.setErrorHandler((error: Error, request, reply) => {
    const apiError = toApiError(error);
    const text =
      ERROR_TEXTS[apiError.code] ?? 'Something went wrong. Try again.';
    const email = emailStartRequestSchema.safeParse(request.body).data?.email;
    const canRetryCode =
      email && ['invalidCode', 'invalidRequest'].includes(apiError.code);
    prepareErrorReply(reply, apiError);
    return sendPage(
      reply,
      canRetryCode ? renderCodePage(email, text) : renderEmailPage(email, text),
    );
  });

  server.get('/account/delete', async (_request, reply) =>
    sendPage(reply, renderEmailPage()),
  );

  server.post('/account/delete', async ({ body, ip: clientIp }, reply) => {
    const { email } = parseInput(emailStartRequestSchema, body);
    await sendEmailCode(context, { email, purpose, clientIp });
    return sendPage(reply, renderCodePage(email));
  });

  server.post('/account/delete/confirm', async (request, reply) => {
    const { email, code } = parseInput(emailVerifyRequestSchema, request.body);
    const clientIp = request.ip;
    await consumeEmailCode(context, { email, code, purpose, clientIp });
    await deleteUser(context.database, email);
    return sendPage(reply, renderDeletedPage(email));
  });
}
