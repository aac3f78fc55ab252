/** Runs the API, its workers, a local OpenID Connect issuer and Expo, until one of them exits. */
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startDevServer } from './lib/devServer';
import { DEV_APP_DIRECTORY, getNodeToolPath } from './lib/paths';
import { EXPO_ENVIRONMENT, forwardStopSignals, waitForExit } from './lib/processes';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Prefers the range of home networks to those of containers and VPNs. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const homeAddress = addresses.find((address) => address.startsWith('192.168.'));
  return homeAddress ?? addresses[0] ?? LOOPBACK_ADDRESS;
}

const { values: options } = parseArgs({
  options: {
    localhost: { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
  },
});
const apiPort = Number(process.env.API_PORT || 8000);
const publicHost = options.localhost
  ? LOOPBACK_ADDRESS
  : process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();

const server = await startDevServer({
  listenHost: options.localhost ? LOOPBACK_ADDRESS : '0.0.0.0',
  publicHost,
  apiPort,
  issuerPort: apiPort + 1,
  isDisposable: false,
});
if (!(await server.isReady)) process.exit(await server.exitCode);

console.log(`Browser preview: http://localhost:${options.port}`);
console.log('Sign in with any email address. Its code is printed here.');
const expo = spawn(
  getNodeToolPath('expo'),
  ['start', '--dev-client', '--port', options.port, ...(options.localhost ? ['--localhost'] : [])],
  {
    cwd: DEV_APP_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_PORT: String(apiPort),
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_UNSTABLE_BONJOUR: String(!options.localhost),
    },
    stdio: 'inherit',
  },
);
forwardStopSignals(expo);

// In an interactive terminal Expo reads Ctrl-C as a key, so only its exit reports it.
const exitCodes = [server.exitCode, waitForExit(expo)];
const firstExitCode = await Promise.race(exitCodes);
server.stop();
expo.kill('SIGTERM');
await Promise.all(exitCodes);
process.exit(firstExitCode);
