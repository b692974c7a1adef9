import 'react-native-get-random-values';
import { buildSettings } from './device/buildSettings';
import { createPhoneServices } from './device/phoneServices';
import { registerApp } from './device/registerApp';

registerApp(createPhoneServices(buildSettings));
