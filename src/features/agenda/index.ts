export { AgendaScreen } from './screens/AgendaScreen';
