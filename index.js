import 'react-native-get-random-values';
import { buildSettings } from './device/buildSettings';
import { phoneServices } from './device/phoneServices';
import { registerApp } from './device/registerApp';

registerApp(phoneServices(buildSettings));
