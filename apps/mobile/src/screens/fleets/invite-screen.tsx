import { canManageRole, invitableRoles, typedInvitation } from '@urjapath/domain/fleets';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { DiscardGuard } from '@/components/discard-guard';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { Stack } from '@/components/stack';
import { TaskFooter } from '@/components/task-footer';
import { useAction } from '@/hooks/use-action';
import type { ScreenProps } from '@/types/navigation';
import { createSchemaResolver } from '@/utils/schema-resolver';
import { useFinish } from './use-finish';
import { useMembership } from './use-fleet';

const resolver = createSchemaResolver(typedInvitation);

export function FleetInviteScreen({ route }: ScreenProps<'FleetInvite'>) {
  const { t } = useTranslation();
  const { fleetId } = route.params;
  const userRole = useMembership(fleetId)?.role ?? null;
  const task = useAction('fleet.invite');
  const { isFinished, finish } = useFinish();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '', phone: '', role: 'driver' as const },
    resolver,
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const submitForm = handleSubmit(async (invitation) =>
    finish(await task.run({ ...invitation, fleetId })),
  );

  return (
    <Page
      title={t('fleets.invite.title')}
      footer={
        <TaskFooter label={t('fleets.invite.send')} task={task} onPress={() => void submitForm()} />
      }
    >
      <FormField
        control={control}
        name="name"
        icon="person-outline"
        label={t('fleets.invite.name')}
        invalid={t('fleets.invite.nameInvalid')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="phone"
        icon="call-outline"
        label={t('signIn.phone.label')}
        invalid={t('signIn.phone.invalid')}
        hint={t('fleets.invite.phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <Stack gap="sm" role="radiogroup" aria-label={t('fleets.invite.role')}>
        {invitableRoles
          .filter((role) => canManageRole(userRole, role))
          .map((role) => (
            <ChoiceRow
              key={role}
              title={t(`fleets.roles.${role}`)}
              detail={t(`fleets.invite.${role}`)}
              selected={role === roleField.value}
              onPress={() => roleField.onChange(role)}
            />
          ))}
      </Stack>
      <DiscardGuard unsaved={formState.isDirty && !isFinished} />
    </Page>
  );
}
