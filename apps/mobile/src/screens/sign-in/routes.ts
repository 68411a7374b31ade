import type { Route } from '@/navigation/types';
import { AddPhoneScreen, SignInScreen } from './gate-screens';

declare module '@/navigation/types' {
  interface StackParams {
    SignIn: undefined;
    AddPhone: undefined;
  }
}

export const signInRoutes: Route[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'AddPhone', component: AddPhoneScreen },
];
