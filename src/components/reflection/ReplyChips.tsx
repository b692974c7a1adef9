import { DECLINES } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  acceptsReply,
  awaitsAi,
  countReplies,
} from '../../store/reflection/session';
import { replyTyped } from '../../store/reflection/slice';
import { sendReply } from '../../store/reflection/thunks';
import { Chip, ChipGroup } from '../common';

/** Each chip starts a sentence or declines a question. None claims a deed. */
export const ReplyChips = ({
  onStartSentence,
}: {
  onStartSentence: () => void;
}) => {
  const { t } = useTranslation();
  const { language } = useAppearance();
  const dispatch = useAppDispatch();
  const replies = useAppSelector(({ reflection: { session } }) =>
    session &&
    acceptsReply(session) &&
    !awaitsAi(session) &&
    session.typedReply === ''
      ? countReplies(session)
      : null,
  );
  if (replies === null) {
    return null;
  }

  const starters = replies
    ? [t('chat.starter')]
    : [t('chat.starter'), t('chat.gratefulStarter')];
  const declines = replies ? Object.values(DECLINES[language]) : [];

  const handleStart = (words: string) => {
    dispatch(replyTyped(`${words} `));
    onStartSentence();
  };
  const handleDecline = (words: string) => {
    dispatch(replyTyped(words));
    dispatch(sendReply());
  };

  return (
    <ChipGroup>
      {starters.map(words => (
        <Chip
          key={words}
          label={`${words}…`}
          onPress={() => handleStart(words)}
        />
      ))}
      {declines.map(words => (
        <Chip key={words} label={words} onPress={() => handleDecline(words)} />
      ))}
    </ChipGroup>
  );
};
