import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `task` again and again, pausing before each run, so that runs never overlap. The function
 * returned stops it, and waits for a run that is under way.
 */
export function repeat(
  pauseMs: number,
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const stopping = new AbortController();
  const pause = (): Promise<boolean> =>
    sleep(pauseMs, true, { signal: stopping.signal }).catch(() => false);
  const running = (async (): Promise<void> => {
    while (await pause()) await task().catch(onError);
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
