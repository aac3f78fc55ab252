import type { NotificationTarget } from './push';

type TapListener = (target: NotificationTarget) => void;

/** Delivers taps to one listener, and buffers the latest tap while there is none. */
export function createTapChannel() {
  let currentListener: TapListener | null = null;
  let bufferedTarget: NotificationTarget | null = null;

  function publish(target: NotificationTarget): void {
    if (currentListener) currentListener(target);
    else bufferedTarget = target;
  }

  function subscribe(listener: TapListener): () => void {
    currentListener = listener;
    // Deferred, so that the subscriber's navigator has finished mounting.
    if (bufferedTarget) void Promise.resolve(bufferedTarget).then(publish);
    bufferedTarget = null;
    return () => {
      if (currentListener === listener) currentListener = null;
    };
  }

  return { publish, subscribe };
}
