import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import { hasUserWords } from '../../store/reflection/session';
import { Card, Row } from '../common';
import { DiscardSessionButton } from '../reflection/DiscardSessionButton';

/** Words that are on the phone but not yet in the diary. */
export const UnfinishedCard = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const navigation = useNavigation();
  const { session, setAside } = useAppSelector(state => state.reflection);
  const drafts = useAppSelector(state => state.drafts);

  const unfinished = session && hasUserWords(session) ? session : null;
  const edits = Object.values(drafts).filter(
    ({ id }) => id !== session?.entryId,
  );
  if (!unfinished && edits.length + setAside.length === 0) {
    return null;
  }

  return (
    <Card variant="rows">
      {unfinished && (
        <Row
          icon="chat-processing-outline"
          title={t('home.unfinished')}
          detail={format.weekdayAndDate(unfinished.localDate)}
          end={<DiscardSessionButton session={unfinished} />}
        />
      )}
      {edits.map(draft => (
        <Row
          key={draft.id}
          icon="pencil-outline"
          title={t('entry.unsaved')}
          detail={format.weekdayAndDate(draft.localDate)}
          onPress={() =>
            navigation.navigate('Entry', { entryKey: getEntryKey(draft) })
          }
        />
      ))}
      {setAside.map(({ id, localDate }) => (
        <Row
          key={id}
          icon="heart-outline"
          tone="rose"
          title={t('support.yourWords')}
          detail={format.weekdayAndDate(localDate)}
          onPress={() => navigation.navigate('Support', { sessionId: id })}
        />
      ))}
    </Card>
  );
};
