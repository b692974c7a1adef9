import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';
import { splitRecoveryCode } from '../../utils/encryption/recoveryCode';
import { toChunks } from '../../utils/steps';
import { Button, Card, Notice, showToast, Text, UserText } from '../common';

const GROUPS_PER_LINE = 4;

interface RecoveryCodeCardProps {
  recoveryCode: string;
}

export const RecoveryCodeCard = ({ recoveryCode }: RecoveryCodeCardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText, files } = useServices();
  const { run, hasFailed } = useTask();
  const groups = splitRecoveryCode(recoveryCode);
  const lines = toChunks(groups, GROUPS_PER_LINE).map(line => line.join(' '));

  const handleCopy = () => {
    copyText(groups.join(' '));
    showToast(t('encryption.copied'));
  };

  const handleSave = () =>
    run(() =>
      files.share({
        name: 'muhasabah-recovery-code.txt',
        mimeType: 'text/plain',
        parts: [
          `${t('common.appName')}\n${t('encryption.code')}\n\n${groups.join(' ')}\n`,
        ],
      }),
    );

  return (
    <Card>
      <View>
        <Text weight="medium">{t('encryption.code')}</Text>
        <Text size="detail" tone="secondary">
          {t('encryption.codeUse')}
        </Text>
      </View>
      <View testID="recovery-code" style={styles.code}>
        <UserText
          text={lines.join('\n')}
          weight="medium"
          centered
          style={styles.characters}
        />
      </View>
      {hasFailed && <Notice variant="error" text={t('common.failed')} />}
      <View style={styles.actions}>
        <Button
          variant="text"
          size="small"
          icon="content-copy"
          label={t('encryption.copy')}
          onPress={handleCopy}
          style={styles.action}
        />
        <Button
          variant="text"
          size="small"
          icon="tray-arrow-down"
          label={t('encryption.saveFile')}
          onPress={handleSave}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  code: {
    paddingVertical: 12,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inset,
  },
  characters: { letterSpacing: 1, paddingVertical: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
