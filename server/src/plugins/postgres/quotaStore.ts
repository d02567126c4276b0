import { DAILY_QUESTIONS } from '@naranhi/core/lib/contract/qa';
import { QueryTypes, type Sequelize } from 'sequelize';
import type { QuotaStore } from '../../lib/ports/quotaStore';

// `claims` maps a request's hash to the time at which its hold lapses: "infinity" once answered.
// A whole day is one row, so its lock makes each statement atomic across server processes.
const LIVE_CLAIMS = `
  SELECT key, value FROM jsonb_each_text(quota_usage.claims) WHERE value::timestamptz > now()`;
const THAT_DAY = 'date_kst = $dateKst AND install_id = $installId';

const USED = `
  SELECT (SELECT count(*)::int FROM (${LIVE_CLAIMS}) live) AS count
  FROM quota_usage WHERE ${THAT_DAY}`;

const CLAIM = `
  INSERT INTO quota_usage (date_kst, install_id, count, claims)
  VALUES ($dateKst, $installId, 1, jsonb_build_object(
    $requestHash::text, coalesce(now() + $holdMs * interval '1 millisecond', 'infinity')))
  ON CONFLICT (date_kst, install_id) DO UPDATE
  SET (count, claims) = (
    SELECT count(*), jsonb_object_agg(key, lapses_at) FROM (
      SELECT key, max(value::timestamptz) AS lapses_at
      FROM (${LIVE_CLAIMS} UNION ALL SELECT * FROM jsonb_each_text(excluded.claims)) old_and_new
      GROUP BY key) merged)
  WHERE (SELECT count(*) FROM (${LIVE_CLAIMS}) live WHERE key <> $requestHash) < ${DAILY_QUESTIONS}
  RETURNING count`;

const RELEASE = `
  UPDATE quota_usage SET count = count - 1, claims = claims - $requestHash::text
  WHERE ${THAT_DAY} AND claims ->> $requestHash::text <> 'infinity'`;

export function createQuotaStore(sequelize: Sequelize): QuotaStore {
  async function countFrom(sql: string, bind: Record<string, unknown>): Promise<number | null> {
    const rows = await sequelize.query<{ count: number }>(sql, { bind, type: QueryTypes.SELECT });
    return rows[0]?.count ?? null;
  }

  return {
    used: async (day) => (await countFrom(USED, { ...day })) ?? 0,
    claim: (claim, holdMs) => countFrom(CLAIM, { ...claim, holdMs }),
    async release(claim) {
      await sequelize.query(RELEASE, { bind: { ...claim } });
    },
    async deleteBefore(dateKst) {
      await sequelize.query('DELETE FROM quota_usage WHERE date_kst < $dateKst', {
        bind: { dateKst },
      });
    },
  };
}
