import type { Services } from '../src/services';
import { portableServices } from './portableServices';
import { TimePicker } from './TimePicker';

export const phoneServices = (apiUrl: string): Services => ({
  ...portableServices(apiUrl),
  TimePicker,
});
