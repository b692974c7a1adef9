import { throttleProgress } from './throttleProgress';

afterEach(() => jest.useRealTimers());

test('passes on one report in each 250 ms', () => {
  jest.useFakeTimers();
  const reports = [];
  const reportProgress = throttleProgress(progress => reports.push(progress));
  for (let step = 1; step <= 100; step++) {
    jest.advanceTimersByTime(10);
    reportProgress(step / 100);
  }
  expect(reports).toEqual([0.25, 0.5, 0.75, 1]);
});
