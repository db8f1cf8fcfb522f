import type { ComponentType } from 'react';
export const AgendaScreen: ComponentType = () => null;
