import BlobUtil from 'react-native-blob-util';
import { TIMEOUT_MS } from '../../lib/ports/api';

// react-native-pdf can download too, but it keeps an error page as the document, never gives up
// on a stalled transfer on Android, and goes on writing after it is unmounted.

const { fs } = BlobUtil;
const FOLDER = `${fs.dirs.CacheDir}/policies`;

export async function removePdfFile(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

export function clearPdfFiles(): Promise<void> {
  return removePdfFile(FOLDER);
}

/** Gives up when no bytes have come for the usual timeout, so a long download can still finish. */
async function download(url: string, path: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) throw new Error('The download was cancelled');
  const task = BlobUtil.config({ path }).fetch('GET', url, { 'Cache-Control': 'no-store' });
  const cancel = (): void => void task.cancel();
  let stall = setTimeout(cancel, TIMEOUT_MS);
  signal.addEventListener('abort', cancel);
  try {
    const response = await task.progress(() => {
      clearTimeout(stall);
      stall = setTimeout(cancel, TIMEOUT_MS);
    });
    const { status } = response.info();
    if (status !== 200) throw new Error(`The download was refused with status ${status}`);
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', cancel);
  }
}

/** The path of this version's local copy, downloaded if there is none. */
export async function fetchPdfFile(
  url: string,
  version: string,
  signal: AbortSignal,
): Promise<string> {
  const path = `${FOLDER}/${version.replace(/\W/g, '')}.pdf`;
  if (await fs.exists(path)) return path;
  if (!(await fs.exists(FOLDER))) await fs.mkdir(FOLDER);
  const partial = `${path}.${Date.now()}.part`;
  try {
    await download(url, partial, signal);
    await fs.mv(partial, path);
    return path;
  } finally {
    await removePdfFile(partial);
  }
}
