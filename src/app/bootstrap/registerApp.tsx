import 'react-native-get-random-values';
import '../../../global.css';
import { AppRegistry } from 'react-native';
import { App } from '../../../App';
import { name as appName } from '../../../app.json';
import type { Services } from '../../shared/ports';

export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
}
