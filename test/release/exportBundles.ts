import { mkdir, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { runOffline } from '../../dev/scripts/expo';
import { ROOT } from '../../dev/scripts/paths';
import { RELEASE_ENV } from './prebuild';

const APP = join(ROOT, 'app');
const PLATFORMS = ['ios', 'android'];

/** The Hermes compiler has no build for Linux on Arm. */
export const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Exports the release bundles. `sources` are paths from the repository's root, as in /app/index.ts. */
export async function exportBundles() {
  await mkdir(join(APP, '.cache'), { recursive: true });
  const folder = await mkdtemp(join(APP, '.cache/export-'));
  const readJson = async (path: string) => JSON.parse(await readFile(join(folder, path), 'utf8'));
  try {
    const options = ['--source-maps', ...(HAS_BYTECODE ? [] : ['--no-bytecode'])];
    await runOffline('expo', ['export', '--output-dir', folder, ...options], {
      cwd: APP,
      env: RELEASE_ENV,
    });
    const { fileMetadata } = await readJson('metadata.json');
    return await Promise.all(
      PLATFORMS.map(async (platform) => {
        const { bundle } = fileMetadata[platform];
        const sources: string[] = (await readJson(`${bundle}.map`)).sources;
        return { platform, sources, bytes: (await stat(join(folder, bundle))).size };
      }),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
