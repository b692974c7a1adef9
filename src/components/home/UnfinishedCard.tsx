import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useResumeSession } from '../../hooks/useResumeSession';
import { useAppSelector } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import { selectUnsavedDrafts } from '../../store/drafts/unsaved';
import { selectUnfinishedSessions } from '../../store/reflection/selectors';
import type { Session } from '../../store/reflection/session';
import { Card, Row } from '../common';
import { DiscardSessionButton } from '../reflection/DiscardSessionButton';

const SessionRow = ({ session }: { session: Session }) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const resumeSession = useResumeSession();
  const rowProps = {
    detail: format.weekdayAndDate(session.localDate),
    onPress: () => resumeSession(session),
  };
  if (session.status === 'abandoned') {
    return (
      <Row
        {...rowProps}
        icon="heart-outline"
        tone="rose"
        title={t('support.yourWords')}
      />
    );
  }
  return (
    <View style={styles.session}>
      <View style={styles.row}>
        <Row
          {...rowProps}
          icon="chat-processing-outline"
          title={t('home.unfinished')}
          end={false}
        />
      </View>
      <DiscardSessionButton session={session} />
    </View>
  );
};

/** Words that are on the phone but not yet in the diary. */
export const UnfinishedCard = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const navigation = useNavigation();
  const sessions = useAppSelector(selectUnfinishedSessions);
  const drafts = useAppSelector(selectUnsavedDrafts, shallowEqual).filter(
    ({ id }) => !sessions.some(({ entryId }) => entryId === id),
  );
  if (sessions.length + drafts.length === 0) {
    return null;
  }

  return (
    <Card variant="rows">
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} />
      ))}
      {drafts.map(draft => (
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
    </Card>
  );
};

const styles = StyleSheet.create({
  session: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACE.xs },
  row: { flex: 1, marginEnd: -SPACE.md },
});
