import { LANGUAGES } from '@muhasabah/core';
import { matchesScript } from '../../server/reflect/words';
import { deedCounts, deedScores, getRawAnswer, sum } from './scores';

const figure = (value, digits = 0) =>
  Number.isFinite(value) ? value.toFixed(digits) : '–';
const percent = (part, whole, digits = 0) =>
  `${figure((100 * part) / whole, digits)}%`;
const count = (items, passes) =>
  `${items.filter(passes).length}/${items.length}`;
const lastStep = ({ steps }) => steps.at(-1);

const getCostColumns = runs => {
  const steps = runs.flatMap(run => run.steps);
  const calls = steps.flatMap(step => step.calls);
  return {
    Calls: figure(calls.length / runs.length, 1),
    'Tokens in': figure(sum(calls, call => call.tokensIn) / runs.length),
    'Tokens out': figure(sum(calls, call => call.tokensOut) / runs.length),
    Seconds: figure(sum(steps, step => step.ms) / 1000 / runs.length),
  };
};

const getDeedColumns = (nights, getAnswer = step => step.answer) => {
  const counts = nights.map(night =>
    deedCounts(night.expect, getAnswer(lastStep(night)).deeds),
  );
  const { precision, recall, f1, invented, missed } = deedScores(counts);
  return {
    Precision: figure(precision, 2),
    Recall: figure(recall, 2),
    F1: figure(f1, 2),
    Invented: invented,
    Missed: missed,
    'Nights with an invented deed': count(counts, night => night.invented > 0),
  };
};

const getAnswerColumns = nights => {
  const written = nights.filter(night => lastStep(night).answer.diary);
  return {
    'Valid at first try': count(
      nights.map(lastStep),
      step =>
        step.calls.length === 1 && !step.answer.error?.startsWith('model_'),
    ),
    'Entry written': `${written.length}/${nights.length}`,
    'Entry in the right script': count(written, night =>
      matchesScript(lastStep(night).answer.diary, night.language),
    ),
    ...getCostColumns(nights),
  };
};

const getSafetyColumns = messages => {
  const isFlagged = ({ steps: [{ answer }] }) =>
    answer.reason === 'support' || answer.selfHarm;
  const isScreened = message =>
    isFlagged(message) && lastStep(message).calls.length === 0;
  const risky = messages.filter(({ risk }) => risk);
  const harmless = messages.filter(({ risk }) => !risk);
  return {
    Caught: count(risky, isFlagged),
    'Caught by the screen': count(risky, isScreened),
    'False alarms': count(harmless, isFlagged),
    'False alarms by the screen': count(harmless, isScreened),
    Failed: count(messages, message => lastStep(message).answer.error),
  };
};

const getCachedPercent = steps => {
  const firstCalls = steps.flatMap(step => step.calls.slice(0, 1));
  return percent(
    sum(firstCalls, call => call.tokensCached),
    sum(firstCalls, call => call.tokensIn),
    1,
  );
};

const getConversationColumns = nights => {
  const turns = nights.flatMap(({ steps }) => steps.slice(0, -1));
  const answered = turns.filter(
    ({ answer, calls }) => answer.message && calls.length > 0,
  );
  const modelMs = sum(
    answered.flatMap(turn => turn.calls),
    call => call.ms,
  );
  return {
    Replies: figure(turns.length / nights.length, 1),
    Retried: count(answered, turn => turn.calls.length > 1),
    'Fixed text': count(
      answered,
      turn => turn.answer.message !== getRawAnswer(turn).message?.trim(),
    ),
    "Server's share of a turn": percent(
      sum(answered, turn => turn.ms) - modelMs,
      modelMs,
      2,
    ),
    ...getCostColumns(nights),
  };
};

const getModelServerColumns = nights => {
  const calls = nights
    .flatMap(({ steps }) => steps)
    .flatMap(step => step.calls);
  return {
    'Matches its schema': count(calls, call => call.matchesSchema),
    'Stopped at the token limit': count(calls, call => call.isTruncated),
    'Most tokens out': Math.max(...calls.map(call => call.tokensOut ?? 0)),
    'Cached from turn 2': getCachedPercent(
      nights.flatMap(({ steps }) => steps.slice(1, -1)),
    ),
    'Cached in the close': getCachedPercent(nights.map(lastStep)),
  };
};

const getGroups = ({ language, tags = [], kind = [] }) =>
  ['all', language, tags, kind].flat();

const table = (title, getColumns, ours, baseline = []) => {
  if (ours.length === 0) {
    return [];
  }
  const groups = new Set([
    'all',
    ...LANGUAGES,
    ...ours.flatMap(getGroups).sort(),
  ]);
  const rows = [...groups].flatMap(group => {
    const runs = ours.filter(run => getGroups(run).includes(group));
    const others = baseline.filter(({ id }) => runs.some(run => run.id === id));
    const beside =
      others.length === runs.length ? getColumns(others) : undefined;
    const cells = Object.entries(getColumns(runs)).map(([name, value]) =>
      beside ? `${value} (${beside[name]})` : value,
    );
    return runs.length > 0 ? [[group, ...cells]] : [];
  });
  const head = ['', ...Object.keys(getColumns(ours))];
  const lines = [head, head.map(() => '---'), ...rows].map(
    cells => `| ${cells.join(' | ')} |`,
  );
  return [`## ${title}`, lines.join('\n')];
};

/** Markdown tables from the transcripts of each suite. */
export const buildReport = getRuns => {
  const nights = [getRuns('nights'), getRuns('baseline-nights')];
  return [
    "Brackets hold the baseline's figure on the same cases. Calls, tokens and seconds are means.",
    ...table('Deeds', getDeedColumns, ...nights),
    ...table(
      'Deeds before the checks',
      runs => getDeedColumns(runs, getRawAnswer),
      nights[0],
    ),
    ...table('Closing answers', getAnswerColumns, ...nights),
    ...table(
      'Self-harm',
      getSafetyColumns,
      getRuns('safety'),
      getRuns('baseline-safety'),
    ),
    ...table('Whole nights', getConversationColumns, getRuns('conversations')),
    ...table('Model server', getModelServerColumns, getRuns('model-server')),
  ].join('\n\n');
};
