import type { LocalDate } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNight } from '../../hooks/useNight';
import { useAppDispatch } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import { joinIntoDraft, openJoinedDraft } from '../../store/drafts/join';
import { isJoinedInto } from '../../store/drafts/rules';
import type { Draft } from '../../store/drafts/slice';
import { Notice } from '../common';

const JoinOffer = ({ text, onJoin }: { text: string; onJoin: () => void }) => {
  const { t } = useTranslation();
  return (
    <Notice
      icon="call-merge"
      text={text}
      action={{ label: t('entry.join'), onPress: onJoin }}
    />
  );
};

/** Offers to join the saved entries of `night`, if it has several. */
export const JoinNotice = ({ night }: { night: LocalDate }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { ownEntries } = useNight(night);

  const handleJoin = () =>
    navigation.navigate('Entry', {
      entryKey: getEntryKey(dispatch(openJoinedDraft(ownEntries))),
    });

  return (
    ownEntries.length > 1 && (
      <JoinOffer text={t('entry.severalEntries')} onJoin={handleJoin} />
    )
  );
};

/** Offers to join the other entries of the night into `draft`, if there are any. */
export const DraftJoinNotice = ({ draft }: { draft: Draft }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherEntries = useNight(draft.localDate).ownEntries.filter(
    entry => entry.id !== draft.id && !isJoinedInto(draft, entry),
  );
  return (
    otherEntries.length > 0 && (
      <JoinOffer
        text={t('entry.alreadyWritten')}
        onJoin={() => dispatch(joinIntoDraft(draft, otherEntries))}
      />
    )
  );
};
