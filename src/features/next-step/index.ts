export { StatusSuggestionBanner } from './components/StatusSuggestionBanner';
export { nextStepRoutes } from './routes';
