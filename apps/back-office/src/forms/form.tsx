import { zodResolver } from '@hookform/resolvers/zod';
import { toFailure } from '@urjapath/api';
import type { ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../components/button';
import { Notice } from '../components/notice';
import { formatError } from '../i18n/format';

export interface FormProps<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>;
  defaultValues?: DefaultValues<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  /** Receives the schema's input, not its output. An error that it throws is shown in the form. */
  onSubmit(values: Values): Promise<unknown>;
  children?: ReactNode;
}

/** Validates the values as the server will receive them: JSON omits undefined properties. */
function createResolver<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
): Resolver<Values> {
  const resolver = zodResolver(schema, undefined, { raw: true });
  return (values, context, options) =>
    resolver(JSON.parse(JSON.stringify(values)), context, options);
}

export function Form<Values extends FieldValues>({
  schema,
  defaultValues,
  submitLabel,
  isDestructive,
  onSubmit,
  children,
}: FormProps<Values>) {
  const { t } = useTranslation();
  const form = useForm<Values>({ defaultValues, resolver: createResolver(schema) });
  const { errors, isSubmitting, dirtyFields } = form.formState;

  async function submit(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const { code, values: details } = toFailure(error);
      if (code === 'invalid_input')
        form.setError(String(details.field) as Path<Values>, { type: 'server' });
      form.setError('root', { message: formatError(error) });
    }
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        data-dirty={Object.keys(dirtyFields).length > 0}
        onSubmit={form.handleSubmit(submit)}
        className="space-y-4"
      >
        {children}
        {errors.root && <Notice tone="red">{errors.root.message}</Notice>}
        <Button
          type="submit"
          variant={isDestructive ? 'danger' : 'primary'}
          disabled={isSubmitting}
          className="w-full"
        >
          {isSubmitting ? t('common.working') : submitLabel}
        </Button>
      </form>
    </FormProvider>
  );
}
