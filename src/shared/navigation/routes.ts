import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PropertyStatus } from '@giebel/core';
import type { ComponentType } from 'react';

export type TabParamList = {
  Dashboard: undefined;
  Agenda: undefined;
  Pipeline: { status: PropertyStatus } | undefined;
  Contacts: undefined;
  Assistant: undefined;
};

/** The parameters of each route of the root stack. Each feature adds its own in its routes.ts. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RootStackParamList = {
  [Name in keyof RouteParams]: RouteParams[Name];
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RootStackParamList, Name>;

/** A page is pushed, a modal is a full-height form, and a sheet renders the Sheet component. */
export type Presentation = 'page' | 'modal' | 'sheet';

export interface RouteDefinition {
  name: keyof RouteParams;
  presentation: Presentation;
  component: ComponentType<object>;
}

export function defineRoute<Name extends keyof RouteParams>(
  name: Name,
  presentation: Presentation,
  component: ComponentType<ScreenProps<Name>>,
): RouteDefinition {
  return { name, presentation, component: component as ComponentType<object> };
}
