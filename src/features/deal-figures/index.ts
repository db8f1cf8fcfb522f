import type { Property } from '@giebel/core';
import type { ComponentType } from 'react';
export { dealFigureRoutes } from './routes';
export const DealFiguresPanel: ComponentType<{
  property: Property;
  isVisible: boolean;
}> = () => null;
