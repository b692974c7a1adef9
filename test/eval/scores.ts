import { DEED_CATEGORIES } from '@muhasabah/core';
import * as v from 'valibot';
import { parseAnswer } from '../../server/reflect/answers';

export const sum = (items, getValue) =>
  items.reduce((total, item) => total + (getValue(item) ?? 0), 0);

export const parseOutput = output => parseAnswer(output ?? '', v.any()) ?? {};

/** The model's last answer in a step, before any check. */
export const getRawAnswer = step => parseOutput(step.calls.at(-1)?.text);

/** Deeds are matched by their number in each category. A failed night has found none. */
export const deedCounts = (expected, deeds = []) => {
  const right = sum(DEED_CATEGORIES, category =>
    Math.min(
      expected[category],
      deeds.filter(deed => deed.category === category).length,
    ),
  );
  return {
    right,
    invented: deeds.length - right,
    missed: sum(DEED_CATEGORIES, category => expected[category]) - right,
  };
};

export const deedScores = nightCounts => {
  const [right, invented, missed] = ['right', 'invented', 'missed'].map(key =>
    sum(nightCounts, counts => counts[key]),
  );
  return {
    precision: right / (right + invented),
    recall: right / (right + missed),
    f1: (2 * right) / (2 * right + invented + missed),
    invented,
    missed,
  };
};
