import type { Period } from '@naranhi/core/lib/catalog';

/** 80세 만기, 10년 만기, 종신. */
export function termText(term: Period): string {
  if (term.kind === 'toAge') return `${term.value}세 만기`;
  return term.kind === 'years' ? `${term.value}년 만기` : '종신';
}

/** A sum in 만원 as it is written: 200만원, 1억원. */
export function amountText(amount: number | string): string {
  if (typeof amount === 'string') return amount;
  return amount % 10_000 === 0 ? `${amount / 10_000}억원` : `${amount.toLocaleString('ko')}만원`;
}
