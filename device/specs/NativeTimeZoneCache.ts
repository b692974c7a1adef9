import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Makes `Date` read the system's time zone again. Synchronous. */
  resetCache(): void;
}

/** Implemented in device/cpp/TimeZoneCache.cpp. */
export default TurboModuleRegistry.getEnforcing<Spec>('TimeZoneCache');
