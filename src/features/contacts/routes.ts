import type { RouteDefinition } from '../../shared/navigation';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    ContactDetail: { contactId: string };
    ContactForm: { contactId?: string };
  }
}

export const contactRoutes: RouteDefinition[] = [];
