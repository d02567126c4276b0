import type { ColorName } from '../lib/theme';

/** The pairs of ground and text that tags and notices come in. */
export const TONES = {
  neutral: { ground: 'fill', text: 'muted' },
  accent: { ground: 'accentFill', text: 'accent' },
  caution: { ground: 'cautionFill', text: 'caution' },
  danger: { ground: 'dangerFill', text: 'danger' },
} satisfies Record<string, { ground: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;
