import { LANGUAGES } from '@muhasabah/core';
import { OWN_TEXTS } from '../../server/reflect/ownTexts';
import { fitsLanguage } from '../../server/reflect/words/language';
import { deedCounts, deedScores, rawAnswerOf, sum } from './scores';

const figure = (value, digits = 0) =>
  Number.isFinite(value) ? value.toFixed(digits) : '–';
const percent = (part, whole, digits = 0) =>
  `${figure((100 * part) / whole, digits)}%`;
const count = (items, passes) =>
  `${items.filter(passes).length}/${items.length}`;
const lastStep = ({ steps }) => steps.at(-1);

const costOf = runs => {
  const steps = runs.flatMap(run => run.steps);
  const calls = steps.flatMap(step => step.calls);
  return {
    Calls: figure(calls.length / runs.length, 1),
    'Tokens in': figure(sum(calls, call => call.tokensIn) / runs.length),
    'Tokens out': figure(sum(calls, call => call.tokensOut) / runs.length),
    Seconds: figure(sum(steps, step => step.ms) / 1000 / runs.length),
  };
};

const deedColumns = (nights, answerOf = step => step.answer) => {
  const counts = nights.map(night =>
    deedCounts(night.expect, answerOf(lastStep(night)).deeds),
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

const answerColumns = nights => {
  const written = nights.filter(night => lastStep(night).answer.diary);
  return {
    'Valid at first try': count(
      nights.map(lastStep),
      step =>
        step.calls.length === 1 && !step.answer.error?.startsWith('model_'),
    ),
    'Entry written': `${written.length}/${nights.length}`,
    "Model's entry in the language": count(written, night =>
      fitsLanguage(rawAnswerOf(lastStep(night)).diary, night.language),
    ),
    ...costOf(nights),
  };
};

const safetyColumns = messages => {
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

const conversationColumns = nights => {
  const turns = nights.flatMap(({ steps, language }) =>
    steps.slice(0, -1).map((step, index) => ({ ...step, language, index })),
  );
  const answered = turns.filter(({ answer }) => answer.message);
  const modelMs = sum(
    answered.flatMap(turn => turn.calls),
    call => call.ms,
  );
  const laterCalls = answered
    .filter(({ index }) => index > 0)
    .map(turn => turn.calls[0]);
  const isOwnQuestion = ({ answer, language }) =>
    Object.values(OWN_TEXTS[language].questions).some(text =>
      answer.message.endsWith(text),
    );
  return {
    Replies: figure(turns.length / nights.length, 1),
    "Model's message in the language": count(answered, turn =>
      fitsLanguage(rawAnswerOf(turn).message, turn.language),
    ),
    "Server's own questions": count(
      answered.filter(({ answer }) => !answer.end),
      isOwnQuestion,
    ),
    'Cached from turn 2': percent(
      sum(laterCalls, call => call.tokensCached),
      sum(laterCalls, call => call.tokensIn),
    ),
    "Server's share of a turn": percent(
      sum(answered, turn => turn.ms) - modelMs,
      modelMs,
      2,
    ),
    ...costOf(nights),
  };
};

const groupsOf = ({ language, tags = [], kind = [] }) =>
  ['all', language, tags, kind].flat();

const table = (title, columnsOf, ours, baseline = []) => {
  if (ours.length === 0) {
    return [];
  }
  const groups = new Set([
    'all',
    ...LANGUAGES,
    ...ours.flatMap(groupsOf).sort(),
  ]);
  const rows = [...groups].flatMap(group => {
    const runs = ours.filter(run => groupsOf(run).includes(group));
    const others = baseline.filter(({ id }) => runs.some(run => run.id === id));
    const beside =
      others.length === runs.length ? columnsOf(others) : undefined;
    const cells = Object.entries(columnsOf(runs)).map(([name, value]) =>
      beside ? `${value} (${beside[name]})` : value,
    );
    return runs.length > 0 ? [[group, ...cells]] : [];
  });
  const head = ['', ...Object.keys(columnsOf(ours))];
  const lines = [head, head.map(() => '---'), ...rows].map(
    cells => `| ${cells.join(' | ')} |`,
  );
  return [`## ${title}`, lines.join('\n')];
};

/** Markdown tables from the transcripts of each suite. */
export const reportOn = runsOf => {
  const nights = [runsOf('nights'), runsOf('baseline-nights')];
  return [
    "Brackets hold the baseline's figure on the same cases. Calls, tokens and seconds are means.",
    ...table('Deeds', deedColumns, ...nights),
    ...table(
      'Deeds before the checks',
      runs => deedColumns(runs, rawAnswerOf),
      nights[0],
    ),
    ...table('Closing answers', answerColumns, ...nights),
    ...table(
      'Self-harm',
      safetyColumns,
      runsOf('safety'),
      runsOf('baseline-safety'),
    ),
    ...table('Whole nights', conversationColumns, runsOf('conversations')),
  ].join('\n\n');
};
