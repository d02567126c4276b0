import { MAX_AGE, type Gender } from '@naranhi/core/lib/catalog';
import type { CoverageType } from '@naranhi/core/lib/taxonomy';
import { fold } from '@naranhi/core/utils/text';
import { FileError } from '../fileError';
import { findColumn, type Grid } from './grid';

const SITE = 'https://e-insmarket.or.kr/';

/** The comparisons whose premiums are known to be monthly. The files themselves do not say. */
const COMPARISONS: { title: string; coverage: CoverageType; page: string }[] = [
  { title: '암보험', coverage: 'cancer', page: `${SITE}cancerIns/cancerInsList.knia` },
  { title: '정기보험', coverage: 'death.term', page: SITE },
  { title: '종신보험', coverage: 'death.whole', page: SITE },
];

/** Conditions that do not change which plans are listed. 보험료구분 is the sort order. */
const NOT_OF_THE_LISTING = ['성별', '보험나이', '보험료구분'];

type Column =
  'insurer' | 'name' | 'benefit' | 'amount' | 'premium' | 'entryAges' | 'note' | 'channel';

/** A 보험다모아 download is the answer to one query, stated above its table. */
export interface DamoaQuery {
  file: string;
  coverage: CoverageType;
  page: string;
  listing: string;
  age: number;
  gender: Gender;
  /** 갱신구분, such as `갱신형 (10년갱신, 전기납 기준)`, or empty. */
  renewal: string;
  /** 보장구분, such as `암진단 (일반암기준 1,000만원)`, or empty. */
  cover: string;
  columns: Record<Column, number>;
  /** The index of the first row below the header. */
  start: number;
}

function readConditions(rows: Grid): Map<string, { value: string; row: number }> {
  const conditions = new Map<string, { value: string; row: number }>();
  for (const [index, cells] of rows.entries()) {
    const [, key, value] = /^([^:]{1,20}):(.*)$/.exec(fold(cells.join(''))) ?? [];
    if (key) conditions.set(key, { value: value ?? '', row: index + 1 });
  }
  return conditions;
}

function findColumns(file: string, header: Grid, row: number): DamoaQuery['columns'] {
  const required = (name: string, heading = new RegExp(`^${name}$`)): number => {
    const column = findColumn(header, heading);
    if (column < 0) throw new FileError(file, `the column ${name} is missing.`, row);
    return column;
  };
  return {
    insurer: required('회사명'),
    name: required('상품명'),
    benefit: required('보장명', /^보장(?:명|내용)$/),
    amount: required('보장금액'),
    premium: required('보험료(원)', /^보험료(?:\(원\))?$/),
    note: required('비고'),
    entryAges: findColumn(header, /^가입연령/),
    channel: findColumn(header, /^가입형태$/),
  };
}

/** Null if the sheet is not 보험다모아's. */
export function findDamoaQuery(file: string, grid: Grid): DamoaQuery | null {
  const heading = grid.findIndex((cells) => findColumn([cells], /^조회조건$/) >= 0);
  if (heading < 0) return null;
  const top = grid.findIndex((cells) => findColumn([cells], /^(?:번호|상품명)$/) >= 0);
  if (top < heading) throw new FileError(file, 'the table below 조회 조건 is missing.');

  const titles = grid.slice(0, heading).map((cells) => fold(cells.join('')));
  const comparison = COMPARISONS.find(({ title }) => titles.some((one) => one.startsWith(title)));
  if (!comparison) {
    const known = COMPARISONS.map(({ title }) => title).join(', ');
    throw new FileError(file, `of 보험다모아's comparisons, only ${known} can be read.`, 1);
  }

  const conditions = readConditions(grid.slice(0, top));
  const condition = (key: string, pattern: RegExp, expected: string): string => {
    const found = conditions.get(key);
    const value = pattern.exec(found?.value ?? '')?.[1];
    if (value !== undefined) return value;
    throw new FileError(file, `조회 조건 needs ${key}: ${expected}.`, found?.row ?? heading + 1);
  };
  const others = [...conditions]
    .filter(([key]) => !NOT_OF_THE_LISTING.includes(key))
    .map(([key, { value }]) => `${key}:${value}`);

  return {
    file,
    coverage: comparison.coverage,
    page: comparison.page,
    listing: [comparison.title, ...others.sort()].join(' '),
    age: Number(condition('보험나이', /^(\d\d?|100)세?$/, `an age from 0 to ${MAX_AGE}`)),
    gender: condition('성별', /^([남여])[자성]?$/, '남 or 여') === '남' ? 'M' : 'F',
    renewal: conditions.get('갱신구분')?.value ?? '',
    cover: conditions.get('보장구분')?.value ?? '',
    columns: findColumns(file, grid.slice(top, top + 1), top + 1),
    start: top + 1,
  };
}
