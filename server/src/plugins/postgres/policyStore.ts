import { DataTypes, QueryTypes, type Model, type Sequelize } from 'sequelize';
import { CHUNK_FORMAT, type PdfSlice } from '../../lib/ports/policyReader';
import type { PolicyDocument, PolicyStore } from '../../lib/ports/policyStore';

type PolicyRow = PolicyDocument & { chunkFormat: number };

// The column is stored uncompressed, so PostgreSQL reads only the requested bytes.
const SELECT_PDF_SLICE = `
  SELECT substr(pdf, $offset + 1, $length) AS bytes, octet_length(pdf) AS "totalLength"
  FROM policy_documents WHERE version = $version`;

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
    readPdfSlice(version, offset, length) {
      return sequelize.query<PdfSlice>(SELECT_PDF_SLICE, {
        bind: { version, offset, length },
        type: QueryTypes.SELECT,
        plain: true,
      });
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
