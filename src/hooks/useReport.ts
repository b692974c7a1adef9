import { useCallback } from 'react';
import { createReport } from '../store/diary/report';
import type { Period } from '../utils/periods';
import type { Progress } from '../utils/steps';
import { useLoaded } from './useLoaded';
import { useAppDispatch, useAppSelector } from './useStore';

/** `report` is undefined until it has loaded, and never that of another period. Memoise `period`. */
export const useReport = (period: Period) => {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(state => state.diary.revision);
  const { value, status, retry } = useLoaded(
    useCallback(
      (onProgress: Progress) => dispatch(createReport(period, onProgress)),
      [dispatch, period],
    ),
    revision,
  );
  return {
    report: value?.period === period ? value : undefined,
    hasFailed: status === 'failed',
    retry,
  };
};
