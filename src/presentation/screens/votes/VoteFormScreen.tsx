import { addDays, toInstant, voteEndpoints } from '@menkou/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { InstantField } from '../../components/form/InstantField';
import { TextField } from '../../components/form/TextField';
import { useIdentity } from '../../hooks/useIdentity';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

const DEFAULT_DURATION_DAYS = 7;

const formSchema = voteEndpoints.createVote.input.refine(
  ({ closesAt }) => Date.parse(closesAt) > Date.now(),
  { path: ['closesAt'], error: 'closesTooEarly' },
);

export function VoteFormScreen({ vote }: ScreenProps<'VoteForm'>) {
  const { t, getToday } = useFormatter();
  const { votes } = useStores();
  const { timezone } = useIdentity().community;
  const form = useServerForm({
    schema: formSchema,
    defaultValues: vote ?? {
      title: '',
      body: '',
      opensAt: new Date().toISOString(),
      closesAt: toInstant(addDays(getToday(), DEFAULT_DURATION_DAYS), '21:00', timezone),
    },
    submit: (values, options) =>
      vote ? votes.updateVote({ ...values, id: vote.id }) : votes.createVote(values, options),
  });
  const { control } = form;
  if (vote?.status === 'open') {
    return (
      <FormScreen title={t('votes.extend')} form={form}>
        <InstantField
          control={control}
          name="closesAt"
          label={t('votes.closesAt')}
          hint={t('votes.extendHint')}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen title={t(vote ? 'common.edit' : 'votes.add')} form={form}>
      <TextField control={control} name="title" label={t('common.title')} />
      <TextField control={control} name="body" label={t('common.body')} multiline />
      <InstantField
        control={control}
        name="opensAt"
        label={t('votes.opensAt')}
        hint={t('votes.fixedHint')}
      />
      <InstantField control={control} name="closesAt" label={t('votes.closesAt')} />
    </FormScreen>
  );
}
