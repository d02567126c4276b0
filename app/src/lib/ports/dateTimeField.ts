import type { Language } from '@naranhi/core/lib/language';
import type { ReactNode } from 'react';

/** The platform's control for a date and a time. It fills the frame that the form draws. */
export interface DateTimeFieldProps {
  label: string;
  value: Date;
  /** `value` in words, for a screen reader. */
  valueText: string;
  minimum: Date;
  language: Language;
  onChange(value: Date): void;
  /** Shows `value` where the platform's control has no face of its own. */
  children: ReactNode;
}
