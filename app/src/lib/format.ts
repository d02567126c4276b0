import type { Gender, Period, Product, ReferencePremium } from '@naranhi/core/lib/catalog';
import { findKnownInsurer } from '@naranhi/core/lib/insurers';
import type { Language } from '@naranhi/core/lib/language';
import type { Price } from '@naranhi/core/lib/price';
import { groupDigits } from '../utils/wholeNumber';
import { translator } from './i18n';

const MAN = 10_000;
const EOK = 100_000_000;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WITH_CENTS = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

/** 8,160원 or ₩8,160. */
export function formatWon(amount: number, language: Language): string {
  return language === 'ko' ? `${groupDigits(amount)}원` : `₩${groupDigits(amount)}`;
}

/** A sum as it is spoken: 1,000만원, 1억 5,000만원. Nothing is rounded. */
export function formatAmount(amount: number, language: Language): string {
  if (language === 'en' || amount < MAN || amount % MAN !== 0) return formatWon(amount, language);
  const eok = Math.floor(amount / EOK);
  const man = (amount % EOK) / MAN;
  const parts = [eok > 0 && `${groupDigits(eok)}억`, man > 0 && `${groupDigits(man)}만`];
  return `${parts.filter(Boolean).join(' ')}원`;
}

function formatDollars(amount: number, language: Language): string {
  const figure = Number.isInteger(amount) ? groupDigits(amount) : WITH_CENTS.format(amount);
  return language === 'ko' ? `${figure}달러` : `US$${figure}`;
}

function lengthOf(period: Period): { count: number } {
  return { count: 'value' in period ? period.value : 0 };
}

/** How long the cover lasts: 80세 만기. */
export function formatTerm(term: Period, language: Language): string {
  return translator(language)(`terms.term.${term.kind}`, lengthOf(term));
}

/** How long premiums are paid: 20년납. A bare number is years. */
export function formatPayment(payment: Period | number, language: Language): string {
  const period: Period = typeof payment === 'number' ? { kind: 'years', value: payment } : payment;
  return translator(language)(`terms.payment.${period.kind}`, lengthOf(period));
}

/** Joins the facts that are known into one line. */
export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** What a price buys: 가입금액 1,000만원 · 80세 만기 · 20년납. */
export function formatBasis(
  { basis, paymentPeriodYears }: Pick<Price, 'basis' | 'paymentPeriodYears'>,
  language: Language,
): string {
  const t = translator(language);
  const amount =
    basis.sumInsuredKrw === null
      ? basis.sumInsuredText
      : formatAmount(basis.sumInsuredKrw, language);
  const payment = paymentPeriodYears ?? basis.payment;
  const cover =
    amount || basis.term
      ? [
          amount ? t('price.sumInsured', { amount }) : t('price.sumUnknown'),
          basis.term ? formatTerm(basis.term, language) : t('price.termUnknown'),
        ]
      : [t('price.basisUnknown')];
  return joinFacts([
    ...cover,
    payment !== null && formatPayment(payment, language),
    basis.scope === 'mainContract' && t('price.mainContract'),
  ]);
}

/** 35세 여성, or as much of it as is known. */
export function formatPerson(
  { age, gender }: { age?: number | null; gender?: Gender | null },
  language: Language,
): string {
  const t = translator(language);
  if (age == null) return gender ? t(`terms.gender.${gender}`) : '';
  return gender
    ? t('terms.person', { age, gender: t(`terms.gender.${gender}`) })
    : t('terms.ageValue', { age });
}

/** A figure that is not this person's premium, with whose it is: 40세 여성 기준은 월 21,400원. */
export function formatReference(reference: ReferencePremium, language: Language): string {
  const t = translator(language);
  const formatMoney = reference.currency === 'USD' ? formatDollars : formatWon;
  const amount = formatMoney(reference.amount, language);
  const figure = t(`price.cycle.${reference.cycle ?? 'unknown'}`, { amount });
  const whose = formatPerson(reference, language);
  if (!whose) return t('price.referenceAnyone', { figure });
  return t(reference.age === null ? 'price.referenceAnyAge' : 'price.reference', { whose, figure });
}

/** 비갱신형, 10년 갱신, or that it is not disclosed. */
export function formatRenewal(
  { renewalType, renewalCycleYears }: Pick<Product, 'renewalType' | 'renewalCycleYears'>,
  language: Language,
): string {
  const t = translator(language);
  return renewalType === 'renewable' && renewalCycleYears !== null
    ? t('terms.renewsEvery', { count: renewalCycleYears })
    : t(`terms.renewal.${renewalType ?? 'unknown'}`);
}

/** 2026. 12. 1. or 1 Dec 2026. Takes a calendar date (YYYY-MM-DD), or an instant in local time. */
export function formatDate(when: string | Date, language: Language): string {
  // Without a time, a date would be read as UTC and could land on the day before.
  const date = new Date(typeof when === 'string' && !when.includes('T') ? `${when}T12:00` : when);
  const [year, month, day] = [date.getFullYear(), date.getMonth(), date.getDate()];
  return language === 'ko' ? `${year}. ${month + 1}. ${day}.` : `${day} ${MONTHS[month]} ${year}`;
}

/** 오후 3:05 or 3:05 PM, in local time. */
export function formatTime(when: string | Date, language: Language): string {
  const date = new Date(when);
  const clock = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, '0')}`;
  const morning = date.getHours() < 12;
  if (language === 'ko') return `${morning ? '오전' : '오후'} ${clock}`;
  return `${clock} ${morning ? 'AM' : 'PM'}`;
}

export function formatDateTime(when: string | Date, language: Language): string {
  const separator = language === 'ko' ? ' ' : ', ';
  return `${formatDate(when, language)}${separator}${formatTime(when, language)}`;
}

/** The Korean name comes first in both languages, since lists are in its order. */
export function insurerLabel(insurerName: string, language: Language): string {
  const english = language === 'en' && findKnownInsurer(insurerName)?.nameEn;
  return english ? `${insurerName} (${english})` : insurerName;
}
