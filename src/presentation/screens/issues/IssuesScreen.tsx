import { issueStatusSchema, type IssueCategory, type IssueStatus } from '@menkou/contract';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { FilterBar } from '../../components/FilterBar';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { Select } from '../../components/Select';
import { Toolbar } from '../../components/Toolbar';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { IssueScreen } from './IssueScreen';
import { getIssueSummary, listCategoryChoices } from './issueSummary';

/** A home's own issues or, with `isQueue`, the whole community's. */
export function IssuesScreen({ isQueue }: ScreenProps<'Issues'>) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { navigate } = useScreenNavigation();
  const { issues } = useStores();
  const [status, setStatus] = useState<IssueStatus | undefined>(isQueue ? 'open' : undefined);
  const [category, setCategory] = useState<IssueCategory>();
  const statuses = issueStatusSchema.options.map(value => ({
    value,
    label: t(`issues.status_${value}`),
  }));
  return (
    <ListDetailLayout detailScreen="Issue" renderDetail={id => <IssueScreen id={id} />}>
      {getRowLink => (
        <Screen
          title={t('issues.title')}
          layout="list"
          action={
            !isQueue && (
              <AddButton label={t('issues.report')} onPress={() => navigate('IssueForm')} />
            )
          }
        >
          <FilterBar
            choices={[{ value: undefined, label: t('office.filter_all') }, ...statuses]}
            value={status}
            onChange={setStatus}
          />
          {isQueue && (
            <Toolbar>
              <Select
                label={t('issues.category')}
                choices={[
                  { value: undefined, label: t('issues.allCategories') },
                  ...listCategoryChoices(formatter),
                ]}
                value={category}
                onChange={setCategory}
              />
            </Toolbar>
          )}
          <ResourceList
            resource={(isQueue ? issues.queue : issues.ownIssues)({ status, category })}
            renderRow={issue => (
              <ListRow
                {...getIssueSummary(formatter, issue)}
                title={issue.text}
                {...getRowLink(issue.id)}
              />
            )}
            empty={{
              icon: 'build',
              title: t('issues.empty'),
              hint: isQueue ? undefined : t('issues.emptyHint'),
            }}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
