import type { SearchQuery } from '@naranhi/core/lib/contract/products';
import { COVERAGE_TYPES } from '@naranhi/core/lib/taxonomy';

// The search rules once more, in SQL and sharing no logic with core/. Tests hold search to this
// query, and the benchmark times it. Its text match is plain LIKE, and its order is by code point,
// which is Korean order for names that are all Hangul.

const ALSO_SATISFIED_BY = {
  'brainHeart.haemorrhage': ['brainHeart.stroke', 'brainHeart.cerebrovascular'],
  'brainHeart.stroke': ['brainHeart.cerebrovascular'],
  'brainHeart.heartAttack': ['brainHeart.ischaemic'],
};

const ORDERS = {
  insurerAsc: ['p.insurer_name COLLATE "C"', 'ASC'],
  nameAsc: ['p.name COLLATE "C"', 'ASC'],
  disclosedDesc: ['p.disclosed_at', 'DESC'],
  premiumAsc: ['shown.amount', 'ASC'],
  premiumDesc: ['shown.amount', 'DESC'],
};

/** Each row is a product with its `premium`, and the `count` of all matches. */
export function sqlSearch(query: SearchQuery, { limit, offset } = { limit: 1e9, offset: 0 }) {
  const bind: unknown[] = [];
  const $ = (value) => `$${bind.push(value)}`;
  const person = `r.gender = ${$(query.gender)} AND r.age = ${$(query.age)}`;
  const preferred = `(r.payment_period_years = ${$(query.paymentPeriodYears ?? 0)}) IS TRUE DESC,
    r.payment_period_years NULLS LAST`;
  const quoted = `p.id IN (SELECT product_id FROM premiums r WHERE ${person})`;

  const where = [
    '$1 = ANY(p.genders)',
    `($2 BETWEEN coalesce(p.min_age, 0) AND coalesce(p.max_age, 100) OR ${quoted})`,
  ];
  const filter = (passes, undisclosed) =>
    where.push(query.includeUndisclosed ? `(${passes} OR ${undisclosed()})` : passes);

  if (!query.includeDiscontinued) where.push(`p.sale_status = 'onSale'`);
  if (query.insurerIds?.length) where.push(`p.insurer_id = ANY(${$(query.insurerIds)})`);
  if (query.coverageTypes?.length) {
    const wanted = query.coverageTypes.flatMap((type) => [
      ...COVERAGE_TYPES.filter((id) => id === type || id.startsWith(`${type}.`)),
      ...(ALSO_SATISFIED_BY[type] ?? []),
    ]);
    const categories = query.coverageTypes.map((type) => type.split('.')[0]);
    filter(
      `p.coverage_types && ${$(wanted)}`,
      () => `EXISTS (
        SELECT FROM unnest(${$(categories)}::text[]) category
        WHERE category = ANY(p.coverage_types)
          AND NOT EXISTS (SELECT FROM unnest(p.coverage_types) t WHERE t LIKE category || '.%'))`,
    );
  }
  for (const [column, values] of Object.entries({
    renewal_type: query.renewalType && query.renewalType !== 'any' ? [query.renewalType] : [],
    refund_type: query.refundTypes,
    underwriting_type: query.underwritingTypes,
  })) {
    if (values?.length) filter(`p.${column} = ANY(${$(values)})`, () => `p.${column} IS NULL`);
  }
  if (query.salesChannels?.length) {
    filter(`p.sales_channels && ${$(query.salesChannels)}`, () => `p.sales_channels = '{}'`);
  }
  if (query.maxPremiumKrw !== undefined) {
    filter(
      `p.id IN (SELECT product_id FROM premiums r
        WHERE ${person} AND r.monthly_premium_krw <= ${$(query.maxPremiumKrw)})`,
      () => `NOT ${quoted}`,
    );
  }
  for (const word of query.query?.split(' ') ?? []) {
    const pattern = $(`%${word}%`);
    where.push(`(p.name LIKE ${pattern} OR p.insurer_name LIKE ${pattern})`);
  }

  const [key, direction] = ORDERS[query.sort ?? 'insurerAsc'];
  const order = `key ${direction} NULLS LAST, match_id`;
  // Only a sort by premium needs every match's premium; the others look up one page's.
  const premiums = key.startsWith('shown')
    ? `LEFT JOIN (
        SELECT DISTINCT ON (product_id) product_id, monthly_premium_krw AS amount
        FROM premiums r WHERE ${person} ORDER BY product_id, ${preferred}
      ) shown ON shown.product_id = p.id`
    : '';
  const sql = `
    SELECT page.count::int, p.id, p.insurer_id, p.insurer_name, p.name, p.product_code,
      p.sale_status, p.coverage_types, p.optional_coverage_types, p.renewal_type,
      p.renewal_cycle_years, p.payment_periods, p.min_age, p.max_age, p.genders, p.disclosed_at,
      p.refund_type, p.underwriting_type, p.sales_channels, p.source, p.basis,
      chosen.payment_period_years, chosen.monthly_premium_krw::float8 AS premium
    FROM (
      SELECT p.id, p.id COLLATE "C" AS match_id, ${key} AS key, count(*) OVER ()
      FROM products p ${premiums}
      WHERE ${where.join(' AND ')}
      ORDER BY ${order} LIMIT ${$(limit)} OFFSET ${$(offset)}
    ) page
    JOIN products p USING (id)
    LEFT JOIN LATERAL (
      SELECT * FROM premiums r WHERE r.product_id = p.id AND ${person} ORDER BY ${preferred} LIMIT 1
    ) chosen ON true
    ORDER BY ${order}`;
  return { sql, bind };
}

export function toQueryString(query: object) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  return new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
}
