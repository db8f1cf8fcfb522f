export {
  addPropertyNote,
  buildPropertyCreate,
  changePropertyStatus,
  createProperty,
  deleteProperty,
  getRemainingPropertyCount,
  NotesTooLongError,
  PropertyLimitError,
  reopenProperty,
  updateProperty,
  type NewProperty,
} from './application/propertyUseCases';
export { PropertyForm } from './components/PropertyForm';
export { formatStatus } from './domain/formatStatus';
export { countByStatus, getDaysInStatus } from './domain/statusFigures';
export { propertyRoutes } from './routes';
