import { dateOfDayNumber } from '../../core/dates';

export interface ProposedStart {
  day: number;
  isFixed: boolean;
}

/** Moves the starts that aren't fixed just enough for every month to have 29 or 30 days. Both ends must be fixed. */
export const fitMonths = (proposed: ProposedStart[]): number[] => {
  const starts = [proposed[0]!.day];
  for (let index = 1; index < proposed.length; index += 1) {
    const previous = starts[index - 1]!;
    const monthsToFixed = proposed
      .slice(index)
      .findIndex(start => start.isFixed);
    const nextFixed = proposed[index + monthsToFixed]!.day;
    const earliest = Math.max(previous + 29, nextFixed - 30 * monthsToFixed);
    const latest = Math.min(previous + 30, nextFixed - 29 * monthsToFixed);
    if (earliest > latest) {
      throw new Error(
        `No months of 29 or 30 days lead to ${dateOfDayNumber(nextFixed)}`,
      );
    }
    starts.push(Math.min(Math.max(proposed[index]!.day, earliest), latest));
  }
  return starts;
};
