import {
  SALES_CHANNELS,
  type RefundType,
  type RenewalType,
  type SalesChannel,
  type UnderwritingType,
} from '@naranhi/core/lib/catalog';
import { fold } from '@naranhi/core/utils/text';

type Words<T> = readonly (readonly [T, RegExp])[];

/** `(무)` is 무배당, which says nothing of refunds. */
const REFUND_WORDS: Words<RefundType> = [
  ['lowSurrender', /[무저]해[지약]|환급금(?:미지급|일부|이?없는|이?적은|\d\d%지급)/],
  ['maturity', /만기환급|만기지급형|\d%환급형/],
  ['pure', /순수보장/],
  ['standard', /^일반$/],
];

const UNDERWRITING_WORDS: Words<UnderwritingType> = [
  ['standard', /일반(?:심사|가입|고지)/],
  ['simplified', /간편|유병력?자|(?<![\d.,])3\.?(?:[0-5n]|10)\.?5(?![\d,만])/],
  ['guaranteed', /무심사/],
];

const RENEWAL_WORDS: Words<RenewalType> = [
  ['nonRenewable', /비갱신/],
  ['renewable', /갱신/],
];

const CHANNEL_WORDS: Record<SalesChannel, RegExp> = {
  online: /cm|온라인|모바일|인터넷/,
  phone: /tm|전화/,
  agent: /(?<!비)대면|설계사/,
  bank: /방카/,
  other: /기타/,
};

/** The first text that names a kind decides, so pass the most reliable first. */
function firstNamed<T>(words: Words<T>, texts: string[]): T | null {
  for (const text of texts.map(fold)) {
    const found = words.find(([, pattern]) => pattern.test(text));
    if (found) return found[0];
  }
  return null;
}

export function readRefundType(...texts: string[]): RefundType | null {
  return firstNamed(REFUND_WORDS, texts);
}

export function readUnderwritingType(...texts: string[]): UnderwritingType | null {
  return firstNamed(UNDERWRITING_WORDS, texts);
}

export function readRenewalType(...texts: string[]): RenewalType | null {
  return firstNamed(RENEWAL_WORDS, texts);
}

export function readSalesChannels(text: string): SalesChannel[] {
  return SALES_CHANNELS.filter((channel) => CHANNEL_WORDS[channel].test(fold(text)));
}
