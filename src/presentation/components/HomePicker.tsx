import { useState } from 'react';
import { useHomeSearch } from '../hooks/useHomeSearch';
import { useResource } from '../hooks/useResource';
import { useFormatter, useStores } from '../providers/contexts';
import { ChoicePills } from './ChoicePills';
import { PickerButton } from './PickerButton';
import { ResourceView } from './ResourceView';
import { SearchInput } from './SearchInput';
import { Column } from './Stack';
import { Text } from './Text';

const MAX_SUGGESTION_COUNT = 8;

interface HomePickerProps {
  householdId: string | null | undefined;
  autoFocus?: boolean;
  onChange(householdId: string | null): void;
}

/** Type part of an address, then tap a suggestion. Enter takes the only match. */
export function HomePicker({ householdId, autoFocus, onChange }: HomePickerProps) {
  const { t, formatHome } = useFormatter();
  const resource = useStores().intercom.directory({});
  const { data: directory } = useResource(resource);
  const [query, setQuery] = useState('');
  const matches = useHomeSearch(directory, query);
  const selectedHome = directory?.homes.find(({ id }) => id === householdId);

  function selectHome(id: string): void {
    setQuery('');
    onChange(id);
  }

  if (selectedHome) {
    return (
      <PickerButton
        label={t('common.clear')}
        text={formatHome(selectedHome)}
        icon="cancel"
        onPress={() => onChange(null)}
      />
    );
  }
  const choices = matches
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(home => ({ value: home.id, label: formatHome(home) }));
  return (
    <Column gap="xs">
      <SearchInput
        autoFocus={autoFocus}
        label={t('calls.search')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => matches.length === 1 && matches[0] && selectHome(matches[0].id)}
      />
      {query !== '' && choices.length > 0 && (
        <ChoicePills
          role="radio"
          label={t('office.home')}
          choices={choices}
          selectedValues={[]}
          onPress={selectHome}
        />
      )}
      {query !== '' && choices.length === 0 && (
        <ResourceView resource={resource}>
          {() => (
            <Text variant="caption" tone="quiet">
              {t('calls.noMatch')}
            </Text>
          )}
        </ResourceView>
      )}
    </Column>
  );
}
