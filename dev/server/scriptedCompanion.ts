import { BASE_POINTS, DEFAULT_VERSE } from '@muhasabah/core';
import { ownDescriptions } from '../../server/reflect/checks/deeds';
import { ownEntry } from '../../server/reflect/checks/diary';
import type { Companion } from '../../server/reflect/companion';
import { OWN_TEXTS } from '../../server/reflect/ownTexts';
import { toldIn } from '../../server/reflect/told';
import { openTopics } from '../../server/reflect/topics';

/** Stands in for a language model: the server's own questions, and deeds found by its keywords. */
export const scriptedCompanion: Companion = {
  turn: async chat => {
    const { questions, farewell } = OWN_TEXTS[chat.language];
    const [topic] = openTopics(chat);
    return JSON.stringify({
      message: topic ? questions[topic] : farewell,
      done: !topic,
    });
  },
  close: async chat => {
    const { language } = chat;
    const told = toldIn(chat);
    const deeds = told.flatMap(source => [
      ...source.prayers.map(prayer => ({
        category: 'salah' as const,
        description: OWN_TEXTS[language].prayers[prayer],
      })),
      ...source.named
        .filter(category => category !== 'salah' || source.prayers.length === 0)
        .flatMap(category =>
          ownDescriptions(source, category, language).map(description => ({
            category,
            description,
          })),
        ),
    ]);
    return JSON.stringify({
      deeds: deeds.map(deed => ({
        ...deed,
        points: BASE_POINTS[deed.category],
      })),
      diary: ownEntry(told, language),
      verse: DEFAULT_VERSE,
    });
  },
};
