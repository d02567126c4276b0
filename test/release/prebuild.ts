import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOffline } from '../../dev/scripts/expo';
import { ROOT } from '../../dev/scripts/paths';

export const RELEASE_ENV = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_NO_DOTENV: '1',
};

/** Writes the native projects into a temporary copy of the app. No SDK is involved. */
export async function prebuild(env: Record<string, string>) {
  const root = await mkdtemp(join(tmpdir(), 'naranhi-prebuild-'));
  const remove = () => rm(root, { recursive: true, force: true });
  const folder = join(root, 'app');
  try {
    await mkdir(folder);
    for (const name of ['package.json', 'app.config.ts', 'config', 'assets']) {
      await cp(join(ROOT, 'app', name), join(folder, name), { recursive: true });
    }
    for (const name of ['node_modules', 'app/node_modules']) {
      await symlink(join(ROOT, name), join(root, name));
    }
    await runOffline('expo', ['prebuild', '--no-install'], {
      cwd: folder,
      env: { ...RELEASE_ENV, ...env },
    });
    return { folder, remove };
  } catch (error) {
    await remove();
    throw error;
  }
}
