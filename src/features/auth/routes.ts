import { defineRoute } from '../../shared/navigation';
import { confirmationRoute } from '../../shared/ui';
import { ChangePasswordSheet } from './screens/ChangePasswordSheet';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
    ForgotPassword: { email: string };
    ResetPassword: { email: string };
    ChangePasswordSheet: undefined;
    DeleteAccount: undefined;
  }
}

export const signedOutRoutes = [
  defineRoute('SignIn', 'page', SignInScreen),
  defineRoute('ForgotPassword', 'page', ForgotPasswordScreen),
  defineRoute('ResetPassword', 'page', ResetPasswordScreen),
  confirmationRoute,
];

export const accountRoutes = [
  defineRoute('ChangePasswordSheet', 'sheet', ChangePasswordSheet),
  defineRoute('DeleteAccount', 'page', DeleteAccountScreen),
];
