import type { FastifyInstance } from 'fastify';
import { APPLICATION_ID } from '../config';
import type { ServerContext } from '../context';

/** iOS and Android read these files before they let the app use this domain's passkeys. */
export function registerAssociationRoutes(
  server: FastifyInstance,
  { config: { apple, google } }: ServerContext,
): void {
  server.get('/.well-known/apple-app-site-association', async () => ({
    webcredentials: {
      apps: apple ? [`${apple.teamId}.${APPLICATION_ID}`] : [],
    },
  }));

  server.get('/.well-known/assetlinks.json', async () => [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: google?.certificateFingerprints ?? [],
      },
    },
  ]);
}
