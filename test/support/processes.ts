import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const NO_LIMIT = '1000000000';

interface ServerOptions {
  databaseUrl: string;
  env?: Record<string, string>;
  /** Another entry file that logs its address in the same way, such as a benchmark's baseline. */
  entry?: string;
}

/** Runs what `npm start` runs, on a free loopback port and without rate limits unless `env` sets them. */
export async function startServer({
  databaseUrl,
  env,
  entry = 'server/src/main.ts',
}: ServerOptions) {
  const folder = mkdtempSync(join(tmpdir(), 'naranhi-server-'));
  const logFile = join(folder, 'log');
  const output = openSync(logFile, 'w');
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: ROOT,
    stdio: ['ignore', output, output],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: NO_LIMIT,
      QA_RATE_LIMIT_PER_MINUTE: NO_LIMIT,
      LLM_BASE_URL: '',
      LLM_MODEL: '',
      ...env,
    },
  });
  closeSync(output);
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const log = () => readFileSync(logFile, 'utf8');

  let url: string | undefined;
  while (!(url = /"url":"([^"]+)"/.exec(log())?.[1])) {
    if (child.exitCode !== null || child.signalCode) throw new Error(log());
    await sleep(50);
  }

  return {
    url,
    pid: child.pid!,
    log,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const code = await exited;
      rmSync(folder, { recursive: true, force: true });
      return code;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;

/** Runs what `npm run ingest` runs. `output` is both streams, as a terminal would show them. */
export async function runIngest(databaseUrl: string, args: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/ingest.ts', ...args], {
    cwd: ROOT,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [code] = await once(child, 'close');
  return { code: code as number | null, output };
}

/** The same, for set-up that cannot go on without the import. */
export async function ingest(databaseUrl: string, args: string[]) {
  const { code, output } = await runIngest(databaseUrl, args);
  if (code !== 0) throw new Error(`The import failed:\n${output}`);
  return output;
}
