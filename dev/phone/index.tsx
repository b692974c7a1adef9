import 'react-native-get-random-values';
import { NativeModules } from 'react-native';
import { buildSettings } from '../../device/buildSettings';
import { createPhoneServices } from '../../device/phoneServices';
import { registerApp } from '../../device/registerApp';
import { localBilling } from '../standIns/localBilling';
import { TestLoginButton } from '../standIns/TestLoginButton';
import { testLogins } from '../standIns/testLogins';

// `npm run dev` runs beside Metro, so it is found at the address that served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const services = createPhoneServices({
  ...buildSettings,
  API_URL: `http://${hostname}:3000`,
});
const logins = testLogins(services.apiUrl);

registerApp({
  ...services,
  billing: localBilling(services.now),
  ProviderButton: props =>
    services.identityProviders[props.provider] ? (
      <services.ProviderButton {...props} />
    ) : (
      <TestLoginButton {...props} />
    ),
  identityProviders: {
    apple: services.identityProviders.apple ?? logins.apple,
    google: services.identityProviders.google ?? logins.google,
  },
});
