import type { PolicyDocument, PolicyStore } from '@naranhi/server/lib/ports/policyStore';

export function createMemoryPolicies(): PolicyStore {
  const documents = new Map<string, PolicyDocument>();
  return {
    findCurrent: async (version) => documents.get(version) ?? null,
    readPdf: async (version) => documents.get(version)?.pdf ?? null,
    readChunks: async (version) => documents.get(version)?.chunks ?? [],
    async save(document) {
      documents.set(document.version, document);
    },
  };
}
