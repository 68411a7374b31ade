import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccountGate } from '@/components/sign-in/account-gate';

// The gate with nothing behind it: once through, the driver is back where they came from.

function GoBack() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}

export function SignInScreen() {
  return (
    <AccountGate>
      <GoBack />
    </AccountGate>
  );
}

export function AddPhoneScreen() {
  return (
    <AccountGate phone>
      <GoBack />
    </AccountGate>
  );
}
