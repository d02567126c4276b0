import { CatalogCollector } from '../lib/import/catalog/collector';
import type { ListedProduct } from '../lib/import/catalog/tableSet';
import { dateInFileName } from '../lib/import/date';
import type { DatedDownload } from '../lib/import/refresh/slices';
import { counted, firstFew, type Findings } from '../lib/import/report';
import type { InputFiles, ReadFile, ReadOptions } from '../lib/ports/inputFiles';
import type { Progress } from '../lib/ports/progress';

export interface FileOptions extends ReadOptions {
  /** The date of every download, in place of any in its name. */
  asOf?: string;
}

export interface FilePlugins {
  inputFiles: InputFiles;
  readFile: ReadFile;
  progress: Progress;
}

interface FileContents {
  fileCount: number;
  downloads: DatedDownload[];
  listed: ListedProduct[];
}

/** Reads and checks every file of an import, without the database. */
export async function readFiles(
  paths: string[],
  options: FileOptions,
  { inputFiles, readFile, progress }: FilePlugins,
  findings: Findings,
): Promise<FileContents> {
  let done = 0;
  const showProgress = (bytes: number): void => progress.show('Reading files', done + bytes, total);
  const { files, passedOver } = await inputFiles.list(paths, showProgress);
  const total = files.reduce((sum, { size }) => sum + size, 0);

  const collector = new CatalogCollector(findings);
  const downloads: DatedDownload[] = [];
  for (const file of files) {
    const download = await readFile(file, collector, options);
    showProgress(file.size);
    done += file.size;
    if (!download) continue;
    const asOf = options.asOf ?? dateInFileName(file.name);
    downloads.push({ ...download, file: file.label, asOf });
    for (const premium of download.leftOut) findings.leftOut.push({ ...premium, file: file.label });
  }

  const undated = downloads.filter(({ asOf }) => asOf === null).map(({ file }) => file);
  if (undated.length > 0) {
    findings.notes.push(
      `No date was given for ${counted(undated.length, 'download')} (${firstFew(undated, 1)}). To give one, import them with --as-of YYYY-MM-DD, or put the date in each file's name.`,
    );
  }
  if (passedOver.length > 0) {
    findings.notes.push(`Passed over what is no table or download: ${firstFew(passedOver, 10)}.`);
  }
  return { fileCount: files.length, downloads, listed: collector.finish() };
}
