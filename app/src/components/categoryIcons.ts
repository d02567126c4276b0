import type { Category } from '@naranhi/core/lib/taxonomy';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  cancer: 'ribbon',
  brainHeart: 'heart-pulse',
  medical: 'receipt-text',
  hospital: 'bed',
  accident: 'car',
  care: 'hand-heart',
  death: 'users',
  dental: 'smile',
  child: 'baby',
};
