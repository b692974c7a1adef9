import type { ChatMessage } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCanReply } from '../../store/reflection/selectors';
import { replyTyped } from '../../store/reflection/slice';
import { sendReply } from '../../store/reflection/thunks';
import { Chip, ChipGroup } from '../common';
import { getChipChoices } from './chipChoices';

interface ReplyChipsProps {
  messages: ChatMessage[];
  onStartSentence: () => void;
}

export const ReplyChips = ({ messages, onStartSentence }: ReplyChipsProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isInputFree = useAppSelector(
    state =>
      selectCanReply(state) && state.reflection.session?.typedReply === '',
  );
  if (!isInputFree || messages.at(-1)?.role !== 'ai') {
    return null;
  }

  const handleStart = (words: string) => {
    dispatch(replyTyped(`${words} `));
    onStartSentence();
  };
  const handleAnswer = (words: string) => {
    dispatch(replyTyped(words));
    dispatch(sendReply());
  };

  const { starters, answers } = getChipChoices(messages);
  return (
    <ChipGroup>
      {starters
        .map(key => t(`chat.starters.${key}`))
        .map(words => (
          <Chip
            key={words}
            label={`${words}…`}
            onPress={() => handleStart(words)}
          />
        ))}
      {answers
        .map(key => t(`chat.answers.${key}`))
        .map(words => (
          <Chip key={words} label={words} onPress={() => handleAnswer(words)} />
        ))}
    </ChipGroup>
  );
};
