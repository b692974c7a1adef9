import { findTextProblem, LIMITS } from '@muhasabah/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCanReply } from '../../store/reflection/selectors';
import type { Session } from '../../store/reflection/session';
import { replyTyped } from '../../store/reflection/slice';
import { sendReply } from '../../store/reflection/thunks';
import { IconButton, LengthNote, TextBox } from '../common';
import { useTypedReplyScreening } from './useTypedReplyScreening';

interface ReplyComposerProps {
  session: Session;
  input: Ref<TextInput>;
}

export const ReplyComposer = ({ session, input }: ReplyComposerProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canReply = useAppSelector(selectCanReply);
  const problem = findTextProblem(session.typedReply, LIMITS.replyLength);
  useTypedReplyScreening(session);

  return (
    <>
      <View style={styles.composer}>
        <TextBox
          ref={input}
          multiline
          label={t('chat.reply')}
          placeholder={t('chat.reply')}
          value={session.typedReply}
          invalid={problem === 'tooLong'}
          onChangeText={text => dispatch(replyTyped(text))}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          disabled={problem !== null || !canReply}
          onPress={() => dispatch(sendReply())}
        />
      </View>
      <LengthNote text={session.typedReply} limit={LIMITS.replyLength} />
    </>
  );
};

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: { flex: 1, maxHeight: 120 },
});
