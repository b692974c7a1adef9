import type { PickedFile } from '../../services/files';
import { readDiaryFile } from '../../utils/files/diaryFile';
import {
  createProgressReporter,
  scaleProgress,
} from '../../utils/files/progress';
import type { Progress } from '../../utils/steps';
import type { AsyncThunk } from '../types';
import { type ImportPlan, planImport } from './import';
import { planRestore, type RestorePlan } from './restorePlan';

export type FilePlan = RestorePlan | ImportPlan;

const READING_RATIO = 0.6;

/** Checks the whole file and changes nothing. Rejects with a `FileError` that names the cause. */
export const planFile =
  (file: PickedFile, onProgress: Progress): AsyncThunk<FilePlan> =>
  async dispatch => {
    const reportProgress = createProgressReporter(onProgress);
    const { format, items } = await readDiaryFile(
      file,
      scaleProgress(reportProgress, 0, READING_RATIO),
    );
    const reportPlanning = scaleProgress(reportProgress, READING_RATIO, 1);
    return format.kind === 'backup'
      ? dispatch(planRestore(format.header, items, reportPlanning))
      : dispatch(planImport(format.kind, items, reportPlanning));
  };
