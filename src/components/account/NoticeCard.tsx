import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { noticeDismissed, type Notices } from '../../store/notices';
import { type Action, Button, Card, IconTile, Text } from '../common';

interface NoticeCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

export const NoticeCard = ({
  icon,
  title,
  text,
  children,
}: NoticeCardProps) => (
  <Card>
    <View style={styles.head}>
      <IconTile icon={icon} />
      <Text role="heading" aria-level={2} weight="medium" style={styles.title}>
        {title}
      </Text>
    </View>
    <Text size="detail" tone="secondary">
      {text}
    </Text>
    {children}
  </Card>
);

interface OneTimeNoticeProps extends NoticeCardProps {
  name: keyof Notices;
  action?: Action;
}

/** Either button dismisses it permanently. */
export const OneTimeNotice = ({
  name,
  action,
  ...card
}: OneTimeNoticeProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleDismiss = () => dispatch(noticeDismissed(name));
  const handleAction = () => {
    handleDismiss();
    action?.onPress();
  };
  return (
    <NoticeCard {...card}>
      <View style={styles.actions}>
        <Button
          variant="quiet"
          size="small"
          label={t('common.close')}
          onPress={handleDismiss}
        />
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            onPress={handleAction}
          />
        )}
      </View>
    </NoticeCard>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -SPACE.sm,
  },
});
