import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { API_URL } from './device/buildSettings';
import { phoneServices } from './device/phoneServices';

const services = phoneServices(API_URL);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
