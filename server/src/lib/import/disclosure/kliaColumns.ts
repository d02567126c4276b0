import type { Gender } from '@naranhi/core/lib/catalog';
import { FileError } from '../fileError';
import { findColumn, type Grid } from './grid';

const HEADER_ROWS = 4;

/** Where each fact stands. A column that the file may lack is -1 when it does. */
export interface KliaColumns {
  insurer: number;
  name: number;
  contract: number;
  benefit: number;
  reason: number;
  payout: number;
  sumInsured: number;
  premium: Record<Gender, number>;
  priceIndex: Record<Gender, number>;
  refund: number;
  renewal: number;
  channels: number;
  note: number;
}

interface KliaLayout {
  columns: KliaColumns;
  /** The index of the first row below the header. */
  start: number;
  /** The category, where only one has these columns. */
  listingId: string | null;
}

function distinctiveListing(header: Grid): string | null {
  // The top row's 상품특징 is a group; the column of that name stands below it.
  const has = (heading: RegExp): boolean => findColumn(header.slice(1), heading) >= 0;
  if (has(/^경도치매/)) return 'care';
  if (has(/^암진단$/)) return 'cancer';
  return has(/^최저보증사항$/) && !has(/^상품특징$/) ? 'ci' : null;
}

/** Null if the table is not the life association's. */
export function findKliaLayout(file: string, grid: Grid): KliaLayout | null {
  const top = grid.findIndex((cells) => findColumn([cells], /^보험회사명$/) >= 0);
  const header = grid.slice(top, top + HEADER_ROWS);
  if (top < 0 || findColumn(header, /^(?:급부명칭|보장내용및보험료)$/) < 0) return null;

  const optional = (heading: string, from = 0): number =>
    from < 0 ? -1 : findColumn(header, new RegExp(`^${heading}$`), from);
  const required = (heading: string, from = 0): number => {
    const column = optional(heading, from);
    if (column < 0) throw new FileError(file, `the column ${heading} is missing.`, top + 1);
    return column;
  };
  // 남자 and 여자 head several columns each; the group above tells them apart.
  const premium = required('보험료');
  const priceIndex = optional('보험가격지수');

  return {
    start: top + HEADER_ROWS,
    listingId: distinctiveListing(header),
    columns: {
      insurer: required('보험회사명'),
      name: required('상품명'),
      contract: required('구분'),
      benefit: required('급부명칭'),
      reason: required('지급사유'),
      payout: required('지급금액'),
      sumInsured: required('가입금액', premium),
      premium: { F: required('여자', premium), M: required('남자', premium) },
      priceIndex: { F: optional('여자', priceIndex), M: optional('남자', priceIndex) },
      refund: optional('해[약지]환급금'),
      renewal: optional('갱신주기'),
      channels: optional('판매채널'),
      note: required('특이사항'),
    },
  };
}
