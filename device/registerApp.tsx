import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import type { Services } from '../src/services';

export const registerApp = (services: Services) =>
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
