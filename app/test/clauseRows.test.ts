import fc from 'fast-check';
import { clauseRows } from '../src/lib/clauseRows';

const clausesIn = (parts) =>
  parts.map((part, index) => ({ part, page: index + 1, heading: `제${index + 1}조`, quote: '' }));

it('counts the clauses of a closed part without listing them', () => {
  const rows = clauseRows(
    clausesIn(['주계약', '특약', '특약', '주계약']),
    ({ start }) => start === 3,
  );
  expect(rows.map((row) => row.clause?.heading ?? `${row.name} ${row.count}`)).toEqual([
    '주계약 1',
    '특약 2',
    '주계약 1',
    '제4조',
  ]);
});

it('keeps document order, with each clause under its own part', () => {
  const anyClauses = fc.array(fc.constantFrom('주계약', '입원 특약', '별표')).map(clausesIn);
  const property = fc.property(anyClauses, (clauses) => {
    const rows = clauseRows(clauses, () => true);
    expect(rows.flatMap((row) => row.clause ?? [])).toEqual(clauses);
    expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
    let part;
    for (const row of rows) {
      if (row.kind === 'part') part = row.name;
      else expect(row.clause.part).toBe(part);
    }
  });
  fc.assert(property);
});
