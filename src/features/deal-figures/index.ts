export { DealFiguresPanel } from './components/DealFiguresPanel';
export { dealFigureRoutes } from './routes';
