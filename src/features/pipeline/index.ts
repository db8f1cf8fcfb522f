export { PropertyCard } from './components/PropertyCard';
export { createPropertySearch } from './domain/search';
export { sumPrices } from './domain/sections';
export { pipelineRoutes } from './routes';
export { PipelineScreen } from './screens/PipelineScreen';
