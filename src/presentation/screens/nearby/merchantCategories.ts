import { merchantCategorySchema, type MerchantCategory } from '@menkou/contract';
import type { Formatter } from '../../../i18n/formatter';
import type { Choice } from '../../components/ChoicePills';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';

export const MERCHANT_STYLES: Record<MerchantCategory, { icon: IconName; tone: Tone }> = {
  food: { icon: 'restaurant', tone: 'warning' },
  clothing: { icon: 'checkroom', tone: 'danger' },
  housing: { icon: 'home-repair-service', tone: 'brand' },
  transport: { icon: 'two-wheeler', tone: 'neutral' },
  education: { icon: 'school', tone: 'info' },
  leisure: { icon: 'spa', tone: 'good' },
};

export function listMerchantCategories({ t }: Formatter): Choice<MerchantCategory>[] {
  return merchantCategorySchema.options.map(value => ({
    value,
    label: t(`nearby.category_${value}`),
  }));
}
