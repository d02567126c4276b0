import { DataTypes, type Model, type Sequelize } from 'sequelize';
import { CHUNK_FORMAT } from '../../lib/ports/policyReader';
import type { PolicyDocument, PolicyStore } from '../../lib/ports/policyStore';

type PolicyRow = PolicyDocument & { chunkFormat: number };

export function createPolicyStore(sequelize: Sequelize): PolicyStore {
  const documents = sequelize.define<Model<PolicyRow> & PolicyRow>(
    'PolicyDocument',
    {
      version: { type: DataTypes.TEXT, primaryKey: true },
      pageCount: DataTypes.INTEGER,
      pdf: DataTypes.BLOB,
      chunkFormat: DataTypes.SMALLINT,
      chunks: DataTypes.JSON,
    },
    { tableName: 'policy_documents' },
  );

  return {
    async readPdf(version) {
      return (await documents.findByPk(version, { attributes: ['pdf'] }))?.pdf ?? null;
    },
    async readChunks(version) {
      return (await documents.findByPk(version, { attributes: ['chunks'] }))?.chunks ?? [];
    },
    findCurrent(version) {
      const where = { version, chunkFormat: CHUNK_FORMAT };
      return documents.findOne({ where, attributes: ['pageCount'], raw: true });
    },
    async save(document) {
      await documents.upsert({ ...document, chunkFormat: CHUNK_FORMAT }, { returning: false });
    },
  };
}
