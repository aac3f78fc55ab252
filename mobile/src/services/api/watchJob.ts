import type { Goal, Import } from './generated';

interface JobByKind {
  goal: Goal;
  import: Import;
}

export type WatchedJobKind = keyof JobByKind;
export type WatchedJob<Kind extends WatchedJobKind> = JobByKind[Kind];

const CLOSE_CODE_FINISHED = 1000;
/** The server closes with 4000 plus an HTTP status. A 4xx status will not change on retry. */
const CLOSE_CODE_OFFSET = 4000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8000;

export interface JobListener<Kind extends WatchedJobKind> {
  onUpdate: (job: WatchedJob<Kind>) => void;
  /** Called once when the server refuses permanently, with the HTTP status and its message. */
  onRefusal: (status: number, message: string) => void;
}

/** Reports a job's state until it finishes, and reconnects when needed. Returns the canceller. */
export function watchJob<Kind extends WatchedJobKind>(
  openSocket: (path: string) => WebSocket,
  request: { token: string; kind: Kind; id: string },
  listener: JobListener<Kind>,
): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let errorMessage = '';

  function connect(): void {
    socket = openSocket('/jobs/watch');
    socket.onopen = () => socket.send(JSON.stringify(request));
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(String(data)) as
        WatchedJob<Kind> | { code: string; message: string };
      if ('code' in message) {
        errorMessage = message.message;
        return;
      }
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      listener.onUpdate(message);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_FINISHED) return;
      const status = code - CLOSE_CODE_OFFSET;
      if (status >= 400 && status < 500) return listener.onRefusal(status, errorMessage);
      reconnectTimeout = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
