import { destination, pino, type Logger } from 'pino';

/** Logs JSON lines to stdout, with one write per event loop iteration instead of one per request. */
export function createLogger(): Logger {
  const stdout = destination({ sync: true });
  let pendingLines = '';

  function flushLines(): void {
    if (pendingLines) stdout.write(pendingLines);
    pendingLines = '';
  }

  function queueLine(line: string): void {
    if (!pendingLines) setImmediate(flushLines);
    pendingLines += line;
  }

  process.on('exit', flushLines);
  return pino({ base: { pid: process.pid } }, { write: queueLine });
}
