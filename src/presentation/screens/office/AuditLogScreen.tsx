import {
  formatMoney,
  formatPhoneNumber,
  memberRoleSchema,
  type AuditChange,
  type AuditEntry,
} from '@menkou/contract';
import { joinDetails, type Formatter } from '../../../i18n/formatter';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useFormatter, useStores } from '../../providers/contexts';

function describeChange(
  { t, formatDay, formatMonth }: Formatter,
  { field, from, to }: AuditChange,
): string {
  const formatters: Partial<Record<typeof field, (value: string) => string>> = {
    phone: formatPhoneNumber,
    period: formatMonth,
    dueDate: formatDay,
    amount: value => formatMoney(Number(value)),
  };

  function formatValue(value: string): string {
    const role = field === 'role' && memberRoleSchema.safeParse(value).data;
    if (role) {
      return t(`common.role_${role}`);
    }
    return value ? (formatters[field]?.(value) ?? value) : '—';
  }
  return `${t(`audit.field_${field}`)}: ${from && `${formatValue(from)} → `}${formatValue(to)}`;
}

function AuditRow({ entry }: { entry: AuditEntry }) {
  const formatter = useFormatter();
  const { t, formatHome, formatInstant } = formatter;
  const author = joinDetails(formatInstant(entry.at), entry.actorName ?? t('audit.operator'));
  return (
    <ListRow
      title={joinDetails(
        t(`audit.${entry.action}`),
        entry.home && formatHome(entry.home),
        entry.subject,
      )}
      subtitle={[author, ...entry.changes.map(change => describeChange(formatter, change))].join(
        '\n',
      )}
    />
  );
}

export function AuditLogScreen() {
  const { t } = useFormatter();
  return (
    <Screen title={t('audit.title')} layout="list">
      <ResourceList
        resource={useStores().office.auditEntries({})}
        renderRow={entry => <AuditRow entry={entry} />}
        empty={{ icon: 'history', title: t('audit.empty') }}
      />
    </Screen>
  );
}
