import { randomUUID } from 'node:crypto';
import { BASE_POINTS } from '@muhasabah/core';
import { SENTENCES } from '../../dev/samples/sentences';
import { createSummaryDraft } from '../../src/store/drafts/summary';

/** The stored state of an unsaved Summary with three deeds and one sentence that the user never said. */
export const createSummaryState = language => {
  const [prayer, , quran, , charity, unsupported] = SENTENCES[language];
  const deedSentences = [prayer, quran, charity];
  const replies = deedSentences.map(([text]) => text);
  const startedAt = '2027-01-07T13:00:00.000Z';
  const dates = { localDate: '2027-01-07', monthKey: '2027-01' };

  const draft = createSummaryDraft(
    { id: randomUUID(), sessionId: randomUUID(), ...dates },
    {
      deeds: deedSentences.map(([quote, category, description]) => ({
        category,
        practice: category === 'salah' ? 'fajr' : null,
        description,
        points: BASE_POINTS[category],
        quote,
      })),
      diary: [prayer[0], unsupported[0], quran[0]].join(' '),
      unsupportedSentences: [unsupported[0]],
      verse: { surah: 94, ayah: 8 },
    },
    replies,
  );
  const session = {
    id: draft.sessionId,
    entryId: draft.id,
    ...dates,
    status: 'summarizing',
    startedAt,
    messages: replies.map(text => ({
      id: randomUUID(),
      role: 'user',
      text,
      createdAt: startedAt,
    })),
    typedReply: '',
    hasEnded: true,
  };
  return {
    drafts: { [draft.id]: draft },
    reflection: { session, setAside: [] },
  };
};
