import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { FONTS, type Tone, TYPE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof TYPE;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  centered?: boolean;
}

export const Text = ({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  centered,
  style,
  ...props
}: TextProps) => {
  const { colors, direction } = useAppearance();
  const look = {
    ...TYPE[size],
    fontFamily: FONTS[weight],
    color: colors[tone],
    // In React Native, `left` is the start of the layout's direction.
    textAlign: centered ? 'center' : 'left',
    writingDirection: direction,
  } as const;
  return <NativeText {...props} style={[look, style]} />;
};
