import type { PolicyDocument, PolicyStore } from '@naranhi/server/lib/ports/policyStore';

export function createMemoryPolicies(): PolicyStore {
  const documents = new Map<string, PolicyDocument>();
  return {
    findCurrent: async (version) => documents.get(version) ?? null,
    async readPdfSlice(version, offset, length) {
      const pdf = documents.get(version)?.pdf;
      return pdf ? { bytes: pdf.subarray(offset, offset + length), totalLength: pdf.length } : null;
    },
    readChunks: async (version) => documents.get(version)?.chunks ?? [],
    async save(document) {
      documents.set(document.version, document);
    },
  };
}
