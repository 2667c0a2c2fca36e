import { useState } from 'react';
import { FilterBar } from '../../components/FilterBar';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../providers/contexts';
import { DoorEventList } from '../doors/DoorEventList';
import { CallDirectory } from './CallDirectory';
import { RecentCalls } from './RecentCalls';

export function IntercomScreen() {
  const { t } = useFormatter();
  const [tab, setTab] = useState('directory');
  const choices = [
    { value: 'directory', label: t('calls.directory') },
    { value: 'recent', label: t('calls.recent') },
    { value: 'doors', label: t('doors.title') },
  ];
  return (
    <Screen title={t('calls.title')} layout="list">
      <FilterBar choices={choices} value={tab} onChange={setTab} />
      {tab === 'directory' && <CallDirectory />}
      {tab === 'recent' && <RecentCalls />}
      {tab === 'doors' && <DoorEventList />}
    </Screen>
  );
}
