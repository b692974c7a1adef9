import { getTextDirection } from '@muhasabah/core';
import { Platform, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { getDirectionProps } from '../../i18n/direction';
import { Text, type TextProps } from './Text';

interface UserTextProps extends TextProps {
  text: string;
}

// Android ignores `writingDirection`, and takes the direction of the first strong character.
const DIRECTION_MARKS = Platform.select({
  android: { ltr: '\u200E', rtl: '\u200F' },
});

/** Runs in the direction of most of its letters, whatever the interface language. */
export const Paragraph = ({
  text,
  children = text,
  style,
  ...props
}: UserTextProps) => {
  const appearance = useAppearance();
  const direction = getTextDirection(text) ?? appearance.direction;
  return (
    <View {...getDirectionProps(direction)}>
      <Text {...props} style={[style, { writingDirection: direction }]}>
        {DIRECTION_MARKS?.[direction]}
        {children}
      </Text>
    </View>
  );
};

export const UserText = ({ text, ...props }: UserTextProps) => (
  <View>
    {text.split('\n').map((line, index) => (
      <Paragraph key={index} text={line || ' '} {...props} />
    ))}
  </View>
);
