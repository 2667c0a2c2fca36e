import {
  issueCategorySchema,
  type Issue,
  type IssueCategory,
  type IssueStatus,
} from '@menkou/contract';
import { joinDetails, type Formatter } from '../../../i18n/formatter';
import type { Choice } from '../../components/ChoicePills';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';

const CATEGORY_ICONS: Record<IssueCategory, IconName> = {
  water: 'water-drop',
  electrical: 'lightbulb',
  elevator: 'elevator',
  cleaning: 'cleaning-services',
  noise: 'volume-up',
  security: 'shield',
  other: 'build',
};
const STATUS_TONES: Record<IssueStatus, Tone> = {
  open: 'warning',
  replied: 'info',
  closed: 'neutral',
};

/** What an issue's row and its detail header both show. */
export function getIssueSummary({ t, formatHome, formatInstant }: Formatter, issue: Issue) {
  return {
    icon: CATEGORY_ICONS[issue.category],
    subtitle: joinDetails(formatHome(issue.home), formatInstant(issue.createdAt)),
    pill: { tone: STATUS_TONES[issue.status], label: t(`issues.status_${issue.status}`) },
  };
}

export function listCategoryChoices({ t }: Formatter): Choice<IssueCategory>[] {
  return issueCategorySchema.options.map(value => ({
    value,
    label: t(`issues.category_${value}`),
  }));
}
