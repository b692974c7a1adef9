import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { useTask } from '../../hooks/useTask';
import type { Progress } from '../../utils/steps';
import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { UserText } from './UserText';

interface ConfirmDialogProps {
  title: string;
  consequence: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  /** Shown, with the dialog still open, when `onConfirm` rejects. */
  failureText?: string;
  onConfirm: (onProgress: Progress) => unknown;
  onClose: () => void;
}

export const ConfirmDialog = ({
  title,
  consequence,
  confirmLabel,
  variant = 'danger',
  failureText,
  onConfirm,
  onClose,
}: ConfirmDialogProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { run, isBusy, progress, hasFailed } = useTask();
  const openingProgress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: openingProgress.get(),
  }));

  const handleConfirm = () =>
    run(async onProgress => {
      await onConfirm(onProgress);
      onClose();
    });

  return (
    <Overlay
      label={title}
      progress={openingProgress}
      onClose={() => !isBusy && onClose()}
      style={styles.overlay}
    >
      <Animated.View style={[styles.dialog, fadeStyle]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" size="heading" weight="bold">
            {title}
          </Text>
          <View style={styles.consequence}>
            <UserText size="detail" text={consequence} />
          </View>
          {progress > 0 && <ProgressBar progress={progress} />}
          {hasFailed && (
            <Notice variant="error" text={failureText ?? t('common.failed')} />
          )}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              disabled={isBusy}
              onPress={onClose}
              style={styles.button}
            />
            <Button
              variant={variant}
              label={confirmLabel}
              busy={isBusy}
              onPress={handleConfirm}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
};

const useStyles = themedStyles(colors => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
  consequence: {
    padding: 12,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inset,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
