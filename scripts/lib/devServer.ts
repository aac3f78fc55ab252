import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { OAuth2Server } from 'oauth2-mock-server';
import { BACKEND_DIRECTORY, getPythonToolPath } from './paths';
import { exitWithError, forwardStopSignals, waitForExit } from './processes';

const READY_LINE_PREFIX = 'SayGist API: ';

export interface DevServerOptions {
  listenHost: string;
  /** The address at which the app reaches this computer. */
  publicHost: string;
  /** 0 chooses a free port, here and in `issuerPort`. */
  apiPort: number;
  issuerPort: number;
  isDisposable: boolean;
}

export interface DevServer {
  /** False when the server exits before it listens. It has then printed the cause. */
  isReady: Promise<boolean>;
  exitCode: Promise<number>;
  stop(): void;
}

async function startIssuer(options: DevServerOptions): Promise<OAuth2Server> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(options.issuerPort, options.listenHost).catch((error: unknown) => {
    exitWithError(`Cannot use port ${options.issuerPort} for the local issuer: ${String(error)}`);
  });
  server.issuer.url = `http://${options.publicHost}:${server.address().port}`;
  return server;
}

/** Starts a local OpenID Connect issuer and the dev entry of the API and its workers. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const pythonPath = getPythonToolPath('python');
  const issuerServer = await startIssuer(options);
  const provider = {
    id: 'local',
    name: 'Local issuer',
    issuer: issuerServer.issuer.url,
    clientId: 'saygist-dev',
  };
  const args = ['-m', 'dev.run', '--host', options.listenHost, '--port', String(options.apiPort)];
  const api = spawn(pythonPath, options.isDisposable ? [...args, '--disposable'] : args, {
    cwd: BACKEND_DIRECTORY,
    env: { IDENTITY_PROVIDERS: JSON.stringify([provider]), ...process.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  forwardStopSignals(api);

  const isReady = new Promise<boolean>((resolve) => {
    createInterface(api.stdout)
      .on('line', (line) => {
        console.log(line);
        if (line.startsWith(READY_LINE_PREFIX)) resolve(true);
      })
      .on('close', () => resolve(false));
  });
  return { isReady, exitCode: waitForExit(api), stop: () => api.kill('SIGTERM') };
}
