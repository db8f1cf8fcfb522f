import { defineRoute, type RouteDefinition } from '../../shared/navigation';
import { SignInScreen } from './screens/SignInScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
  }
}

export const signedOutRoutes = [defineRoute('SignIn', 'page', SignInScreen)];

export const accountRoutes: RouteDefinition[] = [];
