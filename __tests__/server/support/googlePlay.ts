import { generateKeyPairSync } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/app.emberfly/purchases';
const TOKEN_PATH = `${PURCHASES_PATH}/products/app.emberfly.pro/tokens/:token`;
const CLIENT_EMAIL = 'backend@emberfly.test';
const ACCESS_TOKEN = 'test-access-token';

/** Serves Google's token and purchase endpoints on loopback, as their documentation describes them. */
export async function startGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const server = Fastify({ forceCloseConnections: true });
  const play = {
    purchases: new Map(),
    voidedTokens: [],
    failingMethod: null,
    close: () => server.close(),
  };

  server.register(formBody);
  server.post('/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: play.config.tokenUrl,
    });
    const isValid =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return {
      access_token: isValid ? ACCESS_TOKEN : 'refused',
      expires_in: 3600,
    };
  });

  async function onRequest({ headers, method }, reply) {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return reply.status(401).send({});
    }
    if (method === play.failingMethod) {
      return reply.status(503).send({});
    }
  }
  server.get(
    TOKEN_PATH,
    { onRequest },
    async ({ params }, reply) =>
      play.purchases.get(params.token) ?? reply.status(400).send({}),
  );
  server.post(TOKEN_PATH, { onRequest }, async ({ params }, reply) => {
    play.purchases.get(
      params.token.replace(/:acknowledge$/, ''),
    ).acknowledgementState = 1;
    return reply.status(204).send();
  });
  // One purchase a page, so that two purchases need paging.
  server.get(
    `${PURCHASES_PATH}/voidedpurchases`,
    { onRequest },
    async ({ query }) => {
      const index = Number(query.token ?? 0);
      const purchaseToken = play.voidedTokens[index];
      return purchaseToken
        ? {
            voidedPurchases: [
              { purchaseToken, voidedTimeMillis: '1790000000000' },
            ],
            tokenPagination: { nextPageToken: String(index + 1) },
          }
        : {};
    },
  );

  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  play.config = {
    certificateFingerprints: [],
    clientEmail: CLIENT_EMAIL,
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    tokenUrl: `${apiUrl}/token`,
    apiUrl,
  };
  return play;
}
