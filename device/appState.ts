import { AppState, Platform } from 'react-native';
import type { Services } from '../src/services';

// React Native's `Share.share` resolves before its dialog has opened.
const DIALOG_OPENING_MS = 1000;
// The user can leave for another app from inside a dialog, so a longer absence counts as leaving.
const DIALOG_TIMEOUT_MS = 60_000;

let pendingDialogCount = 0;
let dialogResolvedAt = -Infinity;

const isWithin = (durationMs: number, timestamp: number) =>
  Math.abs(Date.now() - timestamp) < durationMs;

const isDialogOpening = () =>
  Platform.OS === 'android' &&
  (pendingDialogCount > 0 || isWithin(DIALOG_OPENING_MS, dialogResolvedAt));

/**
 * Wraps the library call that opens a share sheet, picker or chooser. Android reports each of them
 * as `background`, which would engage the app lock.
 */
export const withSystemDialog = async <Result>(
  openDialog: () => Promise<Result>,
): Promise<Result> => {
  pendingDialogCount += 1;
  try {
    return await openDialog();
  } finally {
    pendingDialogCount -= 1;
    dialogResolvedAt = Date.now();
  }
};

/** Reports `inactive`, as iOS does, while a dialog of `withSystemDialog` covers the app. */
export const watchAppState: Services['watchAppState'] = listener => {
  let coveredAt: number | null = null;
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'background' && isDialogOpening()) {
      coveredAt = Date.now();
      listener('inactive');
      return;
    }
    if (coveredAt !== null && !isWithin(DIALOG_TIMEOUT_MS, coveredAt)) {
      listener('background');
    }
    coveredAt = null;
    dialogResolvedAt = -Infinity;
    listener(appState);
  });
  return () => subscription.remove();
};
