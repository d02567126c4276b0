import type { Model, ModelStatic, Transaction } from 'sequelize';
import { batches } from '../../utils/batches';

const ROWS_PER_STATEMENT = 20_000;

/**
 * Inserts rows, replacing any with the same primary key. Each batch travels as one JSON parameter,
 * because `bulkCreate` builds a model instance and SQL text for every row.
 */
export async function insertRows<Row extends object>(
  model: ModelStatic<Model<Row>>,
  rows: Iterable<NoInfer<Row>>,
  transaction: Transaction,
): Promise<void> {
  const attributes = Object.entries((model as ModelStatic<Model>).getAttributes());
  const columns = attributes.map(([, { field }]) => `"${field}"`);
  const shape = attributes.map(([name, { type }]) => `"${name}" ${String(type)}`);
  const key = attributes.flatMap(([, { field, primaryKey }]) => (primaryKey ? `"${field}"` : []));
  const replace = columns.map((column) => `${column} = excluded.${column}`);
  const sql = `
    INSERT INTO ${model.tableName} (${columns.join()})
    SELECT * FROM json_to_recordset($1) AS incoming (${shape.join()})
    ${key.length > 0 ? `ON CONFLICT (${key.join()}) DO UPDATE SET ${replace.join()}` : ''}`;

  for (const batch of batches(rows, ROWS_PER_STATEMENT)) {
    await model.sequelize?.query(sql, { bind: [JSON.stringify(batch)], transaction });
  }
}
