import { createStoreVerifier } from './billing/storeVerifier';
import { ConfigError, loadConfig } from './config';
import { createServer } from './createServer';

async function runServer() {
  const config = loadConfig(process.env);
  const server = await createServer(config, createStoreVerifier(config));
  for (const group of ['apple', 'google', 'imageServer'] as const) {
    if (!config[group]) {
      server.log.warn(`group=${group} is not configured; its requests get 503`);
    }
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
  await server.listen({ host: config.host, port: config.port });
}

runServer().catch((error: Error) => {
  // The stack alone: the other properties of an error can hold a connection string.
  console.error(error instanceof ConfigError ? error.message : error.stack);
  process.exit(1);
});
