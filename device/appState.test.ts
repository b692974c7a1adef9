import { AppState, Platform } from 'react-native';
import { watchAppState, withSystemDialog } from './appState';

let reportedStates;
let emitAppState;

const visitDialog = durationMs =>
  withSystemDialog(async () => {
    emitAppState('background');
    jest.advanceTimersByTime(durationMs);
  }).then(() => emitAppState('active'));

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'android';
  reportedStates = [];
  watchAppState(appState => reportedStates.push(appState));
  emitAppState = AppState.addEventListener.mock.lastCall[1];
});
afterEach(() => emitAppState('active'));

test("Android's own dialog does not count as the background", async () => {
  await visitDialog(20_000);
  expect(reportedStates).toEqual(['inactive', 'active']);
});

test('a dialog that opens after its call resolved does not count either', async () => {
  await withSystemDialog(async () => {});
  jest.advanceTimersByTime(200);
  emitAppState('background');
  expect(reportedStates).toEqual(['inactive']);
});

test('more than a minute behind a dialog counts as the background', async () => {
  await visitDialog(61_000);
  expect(reportedStates).toEqual(['inactive', 'background', 'active']);
});

test('leaving the app right after a dialog counts as the background', async () => {
  await visitDialog(5000);
  emitAppState('background');
  expect(reportedStates.at(-1)).toBe('background');
});

test('a dialog that failed to open exempts nothing later', async () => {
  await expect(
    withSystemDialog(() => Promise.reject(new Error('No activity'))),
  ).rejects.toThrow('No activity');
  jest.advanceTimersByTime(1000);
  emitAppState('background');
  expect(reportedStates).toEqual(['background']);
});

test('on iOS the background always counts', async () => {
  Platform.OS = 'ios';
  await visitDialog(1000);
  expect(reportedStates).toEqual(['background', 'active']);
});
