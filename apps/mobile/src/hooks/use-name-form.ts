import { typedName } from '@urjapath/domain/accounts';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createSchemaResolver } from '@/utils/schema-resolver';
import { useSaveProfile } from './use-profile';

const resolver = createSchemaResolver(z.object({ name: typedName }));

export function useNameForm(name: string, onSaved?: () => void) {
  const task = useSaveProfile();
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { name },
    resolver,
  });

  const submit = handleSubmit(async (fields) => {
    if ('error' in (await task.run(fields))) return;
    reset(fields);
    onSaved?.();
  });

  return { control, task, changed: formState.isDirty, submit: () => void submit() };
}

export type NameForm = ReturnType<typeof useNameForm>;
