import 'react-native-get-random-values';
import { NativeModules } from 'react-native';
import { buildSettings } from '../../device/buildSettings';
import { phoneServices } from '../../device/phoneServices';
import { registerApp } from '../../device/registerApp';

// `npm run dev` runs beside Metro, so it is found at the address that served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const services = phoneServices({
  ...buildSettings,
  API_URL: `http://${hostname}:3000`,
});

registerApp(services);
