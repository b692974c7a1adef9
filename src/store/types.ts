import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Api } from '../api';
import type { Services } from '../services';
import type { HeldRows } from './account/heldRows';
import type { EntryRows } from './diary/entryRows';
import type { rootReducer } from './rootReducer';
import type { SearchIndex } from './search/searchIndex';
import type { TrashRows } from './trash/trashRows';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkTools {
  services: Services;
  api: Api;
  rows: EntryRows;
  held: HeldRows;
  searchIndex: SearchIndex;
  trash: TrashRows;
  /** Resolves once the small slices are on disk, and rejects if they cannot be written. */
  writeState(): Promise<void>;
  /** The request to the AI that is under way. */
  aiCall?: AbortController;
  scheduleSync(runPass: () => Promise<boolean>): Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkTools,
  UnknownAction
>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;
