import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsReminderBlocked } from '../../store/reminders';
import { Card, IconButton, Row } from '../common';

/** Renders while the system blocks the reminder, until the user closes it. */
export const ReminderNotice = () => {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { profile, changeProfile } = useProfile();
  const isBlocked = useAppSelector(selectIsReminderBlocked);
  if (!isBlocked || profile.hasDismissedReminderNotice) {
    return null;
  }
  return (
    <Card variant="rows" style={styles.card}>
      <View style={styles.row}>
        <Row
          icon="bell-off-outline"
          tone="rose"
          title={t('reminder.blocked')}
          detail={t('reminder.blockedText')}
          end={false}
          onPress={() => reminders.openSystemSettings()}
        />
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => changeProfile({ hasDismissedReminderNotice: true })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
