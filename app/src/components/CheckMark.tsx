import type { ReactElement } from 'react';
import { Icon } from './Icon';

const MARKS = {
  radio: { on: 'circle-check', off: 'circle' },
  checkbox: { on: 'square-check', off: 'square' },
} as const;

export interface CheckMarkProps {
  role: keyof typeof MARKS;
  selected: boolean;
}

export function CheckMark({ role, selected }: CheckMarkProps): ReactElement {
  const { on, off } = MARKS[role];
  return <Icon name={selected ? on : off} size={24} color={selected ? 'accent' : 'muted'} />;
}
