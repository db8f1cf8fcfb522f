import type { RouteDefinition } from '../../shared/navigation';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    TemplatePicker: { propertyId: string };
    SendMessage: { propertyId?: string; contactId?: string } & (
      { templateId: string } | { draft: string }
    );
  }
}

export const templateRoutes: RouteDefinition[] = [];
