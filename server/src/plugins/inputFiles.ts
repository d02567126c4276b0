import { createReadStream, existsSync } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { FileError } from '../lib/import/fileError';
import { MAX_FILES } from '../lib/import/limits';
import type { InputFile, InputFiles } from '../lib/ports/inputFiles';

/** Policies, read-me files, and what operating systems and Office leave in folders. */
const IGNORED = /^(\.|~\$|readme|__MACOSX$|thumbs\.db$|desktop\.ini$)|\.pdf$/i;
const TABLE_LIKE = /\.(json|csv|tsv|txt|xls[xmb]?|ods|html?)$/i;

function unreadable(label: string, error: unknown): FileError {
  const { code, message } = error as NodeJS.ErrnoException;
  return new FileError(label, code === 'ENOENT' ? 'no such file or folder' : message);
}

function open(
  path: string,
  label: string,
  size: number,
  onRead: (bytes: number) => void,
): InputFile {
  async function* read(end = Infinity): AsyncGenerator<Buffer> {
    const stream = createReadStream(path, { end });
    try {
      for await (const chunk of stream) {
        onRead(stream.bytesRead);
        yield chunk;
      }
    } catch (error) {
      throw stream.errored === error ? unreadable(label, error) : error;
    }
  }
  return {
    label,
    name: basename(path).normalize('NFC'),
    folder: dirname(path),
    size,
    chunks: () => read(),
    bytes: (length = Infinity) => buffer(read(length - 1)),
  };
}

/** Relative paths start from `workingFolder`. */
export function createInputFiles(workingFolder: string): InputFiles {
  return {
    async list(paths, onRead) {
      const files: InputFile[] = [];
      const passedOver: string[] = [];
      const seen = new Set<string>();

      async function visit(given: string, named: boolean): Promise<void> {
        const path = resolve(workingFolder, given);
        const label = given.normalize('NFC');
        const fail = (error: unknown): Promise<never> => Promise.reject(unreadable(label, error));
        const stats = await stat(path).catch(fail);
        if (!stats.isDirectory() && !named && !TABLE_LIKE.test(given)) {
          passedOver.push(label);
          return;
        }
        if (!stats.isDirectory() && !stats.isFile()) {
          throw new FileError(label, 'is neither a file nor a folder');
        }

        // A path may be given twice, and a link may lead back up the tree.
        const real = await realpath(path);
        if (seen.has(real)) return;
        if (seen.add(real).size > MAX_FILES) {
          throw new FileError(label, `is past the ${MAX_FILES} files that one import can take`);
        }
        if (stats.isFile()) {
          files.push(open(path, label, stats.size, onRead));
          return;
        }
        const names = (await readdir(path).catch(fail)).filter((name) => !IGNORED.test(name));
        for (const name of names.sort()) await visit(join(given, name), false);
      }

      for (const path of paths) await visit(path, true);
      if (files.length === 0) throw new FileError(paths.join(', '), 'holds no file to import');
      return { files, passedOver };
    },

    locate(folder, name) {
      const path = join(folder, name);
      const found = [path, join(folder, name.normalize('NFD'))].find((one) => existsSync(one));
      return { path: found ?? path, exists: found !== undefined };
    },
  };
}
