import { applySlices } from '../lib/import/refresh/downloads';
import { applyEditions } from '../lib/import/refresh/editions';
import { Revision, type Change, type Entry } from '../lib/import/refresh/entry';
import { applyListed } from '../lib/import/refresh/listed';
import { acceptDownloads } from '../lib/import/refresh/slices';
import type { Findings } from '../lib/import/report';
import type { PolicyFailure, PolicySource } from '../lib/policy/source';
import type { CatalogTransaction, CatalogWriter } from '../lib/ports/catalogWriter';
import { readFiles, type FileOptions, type FilePlugins } from './importFiles';
import { importPolicies, type PolicyPlugins } from './policyImport';

export interface ImportOptions extends FileOptions {
  force?: boolean;
  /** The files list all of the operator's own products, so any other is discontinued. */
  replace?: boolean;
  dryRun?: boolean;
}

interface ImportPlugins extends FilePlugins {
  catalog: CatalogWriter;
  policies: PolicyPlugins;
}

export interface ImportOutcome extends Findings {
  fileCount: number;
  /** How many products the files spoke of, changed or not. */
  productCount: number;
  changes: Change[];
  policyFailures: PolicyFailure[];
}

function policySource({ product, origin }: Entry, stored: Entry | undefined): PolicySource {
  const file = origin.policyFile;
  // A file of the same name is the same policy, though its catalog may have moved.
  const fileBefore =
    stored?.origin.policyFile?.name === file?.name ? file : stored?.origin.policyFile;
  return {
    id: product.id,
    name: product.name,
    policyDocUrl: product.policyDocUrl,
    policyFile: file?.path ?? null,
    previous: stored
      ? {
          policyDocUrl: stored.product.policyDocUrl,
          policyFile: fileBefore?.path ?? null,
          policy: stored.policy,
        }
      : null,
  };
}

/** Every policy is read again, since a document can change behind the same name. */
async function attachPolicies(
  revision: Revision,
  { policies, progress }: ImportPlugins,
  dryRun: boolean,
): Promise<PolicyFailure[]> {
  const sources = revision
    .touched()
    .map((entry) => policySource(entry, revision.stored.get(entry.product.id)));
  const store = dryRun ? { ...policies.store, save: async () => {} } : policies.store;
  const { states, failures } = await importPolicies(
    sources,
    { ...policies, store },
    (done, total) => progress.show('Reading policies', done, total),
  );
  for (const [id, state] of states) revision.setPolicy(id, state);
  return failures;
}

/** Imports files and folders: all of them, or nothing. */
export async function importCatalog(
  paths: string[],
  options: ImportOptions,
  plugins: ImportPlugins,
): Promise<ImportOutcome> {
  const { force = false, replace = false, dryRun = false } = options;
  const { inputFiles, progress } = plugins;
  const findings: Findings = { leftOut: [], notes: [] };
  const { fileCount, downloads, listed } = await readFiles(paths, options, plugins, findings);

  async function revise(catalog: CatalogTransaction): Promise<ImportOutcome> {
    const revision = new Revision(await catalog.readEntries());
    const storedSlices = new Map((await catalog.readSlices()).map((slice) => [slice.key, slice]));
    const slices = acceptDownloads(downloads, storedSlices, force, findings);
    // Downloads go first, so that corrections in the same import find their products.
    applySlices(revision, slices, storedSlices);
    applyListed(revision, listed, inputFiles.locate, findings);
    applyEditions(revision, listed, replace, findings);
    const policyFailures = await attachPolicies(revision, plugins, dryRun);

    const changes = revision.changes();
    if (!dryRun) {
      await catalog.writeSlices(slices.filter((slice) => slice !== storedSlices.get(slice.key)));
      await catalog.writeChanges(changes, (done) =>
        progress.show('Writing products', done, changes.length),
      );
    }
    const productCount = revision.touched().length;
    return { ...findings, fileCount, productCount, changes, policyFailures };
  }

  return plugins.catalog.exclusively(revise, progress);
}
