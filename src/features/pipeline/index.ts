export { PropertyCard } from './components/PropertyCard';
export { searchProperties } from './domain/search';
export { sumPrices } from './domain/sections';
export { pipelineRoutes } from './routes';
export { PipelineScreen } from './screens/PipelineScreen';
