/** Serves the API with a temporary database, for the end-to-end tests. */
import { startDevServer } from './lib/devServer';

const server = await startDevServer({
  listenHost: '127.0.0.1',
  publicHost: '127.0.0.1',
  apiPort: Number(process.argv[2] ?? 0),
  issuerPort: 0,
  isDisposable: true,
});
process.exit(await server.exitCode);
