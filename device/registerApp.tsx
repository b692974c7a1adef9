import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import type { Services } from '../src/services';
import { moveRemindersToLocalTime } from './reminderTimeZone';

export const registerApp = (services: Services) => {
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
  // TimeZoneReceiver.kt starts this task.
  AppRegistry.registerHeadlessTask(
    'TimeZoneChanged',
    () => () => moveRemindersToLocalTime(services.now),
  );
};
