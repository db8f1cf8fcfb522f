export { PropertyCard } from './components/PropertyCard';
export { pipelineRoutes } from './routes';
export { PipelineScreen } from './screens/PipelineScreen';
