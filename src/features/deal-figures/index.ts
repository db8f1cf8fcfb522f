export { DealFiguresPanel } from './components/DealFiguresPanel';
export { useAutosavedInputs } from './hooks/useAutosavedInputs';
export { dealFigureRoutes } from './routes';
