import { formatPhone } from '@urjapath/domain/input';
import { typedAddress } from '@urjapath/domain/shop';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useProfile } from '@/hooks/use-profile';
import { useUser } from '@/hooks/use-user';
import { addressTyped } from '@/store/cart';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createSchemaResolver } from '@/utils/schema-resolver';

const resolver = createSchemaResolver(typedAddress);
const blank = { street: '', landmark: '', city: '', stateCode: '', pinCode: '' };

/** The delivery address. The phone keeps it as it is typed. */
export function useAddressForm() {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.cart.address);
  const name = useProfile().data?.name ?? '';
  const phone = formatPhone(useUser()?.phone ?? '');
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: saved ?? { name, phone, ...blank },
    resolver,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(addressTyped({ ...values })),
      }),
    [dispatch, subscribe],
  );
  return { control, handleSubmit };
}

export type AddressControl = ReturnType<typeof useAddressForm>['control'];
