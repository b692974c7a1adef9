import { useRef } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, tint } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetHandle } from './Sheet';
import { Text } from './Text';

interface ChoiceRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  checked: boolean;
  onPress: () => void;
}

export const ChoiceRow = ({ checked, ...row }: ChoiceRowProps) => {
  const styles = useStyles();
  return (
    <View style={checked && styles.checked}>
      <Row
        {...row}
        role="radio"
        aria-checked={checked}
        end={checked && <Icon name="check" tone="brand" />}
      />
    </View>
  );
};

interface ChoiceSheetProps<Value> {
  title: string;
  note?: string;
  choices: { value: Value; title: string; detail?: string; icon?: IconName }[];
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export const ChoiceSheet = <Value,>({
  title,
  note,
  choices,
  chosen,
  onChoose,
  onClose,
}: ChoiceSheetProps<Value>) => {
  const sheet = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheet} title={title} onClose={onClose}>
      {note && (
        <Text size="detail" tone="secondary">
          {note}
        </Text>
      )}
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, ...choice }) => (
          <ChoiceRow
            key={choice.title}
            {...choice}
            checked={value === chosen}
            onPress={() => {
              onChoose(value);
              sheet.current?.close();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = themedStyles(colors => ({
  checked: { backgroundColor: tint(colors.brand), borderRadius: RADIUS.lg },
}));
