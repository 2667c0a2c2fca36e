import { formatPhoneNumber, householdEndpoints, memberRoleSchema } from '@menkou/contract';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { HomeField } from '../../components/form/HomeField';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

export function MemberFormScreen({ member, householdId = null }: ScreenProps<'MemberForm'>) {
  const { t } = useFormatter();
  const { households } = useStores();
  const form = useServerForm({
    schema: householdEndpoints.createMember.input,
    defaultValues: {
      displayName: member?.displayName ?? '',
      phone: member ? formatPhoneNumber(member.phone) : '',
      email: member?.email ?? '',
      role: member?.role ?? 'resident',
      householdId: member ? member.householdId : householdId,
    },
    submit(values, options) {
      const fields = values.role === 'guard' ? { ...values, householdId: null } : values;
      return member
        ? households.updateMember({ ...fields, id: member.id })
        : households.createMember(fields, options);
    },
  });
  const { control } = form;
  const roles = memberRoleSchema.options.map(value => ({
    value,
    label: t(`common.role_${value}`),
  }));
  return (
    <FormScreen title={t(member ? 'office.editMember' : 'office.addMember')} form={form}>
      <TextField control={control} name="displayName" label={t('office.displayName')} />
      <TextField
        control={control}
        name="phone"
        label={t('office.phone')}
        hint={member && t('office.editMemberHint')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="email"
        label={t('office.email')}
        hint={t('office.emailHint')}
        inputMode="email"
        autoCapitalize="none"
      />
      <ChoiceField control={control} name="role" label={t('office.role')} choices={roles} />
      {form.watch('role') !== 'guard' && <HomeField control={control} name="householdId" />}
    </FormScreen>
  );
}
