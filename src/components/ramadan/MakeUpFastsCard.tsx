import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE, tint } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Button, Card, Row, showToast } from '../common';
import { MissedFastsSheet } from './MissedFastsSheet';
import { useMakeUpFasts } from './useMakeUpFasts';

export const MakeUpFastsCard = ({ hijriYear }: { hijriYear: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { owedCount, status, addMakeUpFast } = useMakeUpFasts();
  const [isOpen, setOpen] = useState(false);
  const isOwed = owedCount > 0;

  const handleDone = () => {
    const undo = addMakeUpFast();
    showToast(t('ramadan.makeUp.counted'), {
      label: t('common.undo'),
      onPress: undo,
    });
  };

  return (
    <Card variant="rows" style={styles.card}>
      <View style={styles.row}>
        <Row
          icon="sprout"
          tone="success"
          title={isOwed ? status : t('ramadan.makeUp.title')}
          detail={isOwed ? t('ramadan.makeUp.noHurry') : status}
          end={isOwed ? false : undefined}
          onPress={() => setOpen(true)}
        />
      </View>
      {isOwed && (
        <Button
          variant="text"
          size="small"
          label={t('ramadan.makeUp.oneDone')}
          onPress={handleDone}
          style={styles.button}
        />
      )}
      {isOpen && (
        <MissedFastsSheet
          hijriYear={hijriYear}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  row: { flexGrow: 1, flexBasis: 180 },
  button: {
    marginEnd: SPACE.sm,
    marginVertical: SPACE.sm,
    backgroundColor: tint(colors.brand),
  },
}));
