import { once } from 'node:events';

export interface Lifetime {
  /** Aborts at Ctrl-C or at the first failure. */
  signal: AbortSignal;
  /** Registers a clean-up. They run in reverse order, however the command ends. */
  defer(cleanUp: () => Promise<unknown>): void;
  fail(error: unknown): void;
}

const INTERRUPTED = Symbol('interrupted');

function report(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** Starts something, keeps it until Ctrl-C or a failure, cleans up and ends the process. */
export async function runUntilStopped(start: (lifetime: Lifetime) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const stopped = once(signal, 'abort');
  const cleanUps: (() => Promise<unknown>)[] = [];
  const fail = (error: unknown): void => controller.abort(error);

  // The listeners stay, since npm passes on a signal that the terminal has already sent.
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => fail(INTERRUPTED));
  process.on('uncaughtException', fail);

  await start({ signal, fail, defer: (cleanUp) => cleanUps.unshift(cleanUp) }).catch(fail);
  await stopped;
  if (signal.reason !== INTERRUPTED) report(signal.reason);
  for (const cleanUp of cleanUps) await cleanUp().catch(report);
  process.exit();
}
