import { getTextDirection } from '@muhasabah/core';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { directed } from '../../i18n/direction';
import { Text, type TextProps } from './Text';

interface UserTextProps extends TextProps {
  text: string;
}

/** Runs in the direction of its own script, whatever the interface language. */
export const Paragraph = ({
  text,
  children = text,
  style,
  ...props
}: UserTextProps) => {
  const appearance = useAppearance();
  const direction = getTextDirection(text) ?? appearance.direction;
  return (
    <View {...directed(direction)}>
      <Text {...props} style={[style, { writingDirection: direction }]}>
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
