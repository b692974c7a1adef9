import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setSecure(isSecure: boolean): void;
}

/** Android only. */
export default TurboModuleRegistry.get<Spec>('SecureWindow');
