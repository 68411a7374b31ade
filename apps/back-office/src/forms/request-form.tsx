import { toFailure } from '@urjapath/api';
import { requests, type InputOf, type RequestName, type ResultOf } from '@urjapath/domain/requests';
import type { DeepPartial, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useRequestMutation } from '../hooks/requests';
import { Form, type FormProps } from './form';

export interface RequestFormProps<Name extends RequestName> extends Pick<
  FormProps<FieldValues>,
  'submitLabel' | 'isDestructive' | 'children'
> {
  request: Name;
  /** Initial field values, and the parts of the input that have no field. */
  defaultValues?: DeepPartial<InputOf<Name>>;
  onSuccess?(result: ResultOf<Name>, input: InputOf<Name>): unknown;
  /** Replaces the form's error message when an earlier attempt turns out to have been applied. */
  onAlreadyApplied?(): void;
}

/** A form whose field names are paths in a request's input, validated by the server's own schema. */
export function RequestForm<Name extends RequestName>({
  request,
  defaultValues,
  onSuccess,
  onAlreadyApplied,
  ...formProps
}: RequestFormProps<Name>) {
  const mutation = useRequestMutation(request);

  async function submit(values: FieldValues): Promise<void> {
    const input = values as InputOf<Name>;
    try {
      const result = await mutation.mutateAsync(input);
      await onSuccess?.(result, input);
    } catch (error) {
      if (!onAlreadyApplied || toFailure(error).code !== 'request_id_reused') throw error;
      onAlreadyApplied();
    }
  }

  const schema = requests[request].input as z.ZodType<unknown, FieldValues>;
  return (
    <Form
      schema={schema}
      defaultValues={defaultValues as FieldValues}
      onSubmit={submit}
      {...formProps}
    />
  );
}
