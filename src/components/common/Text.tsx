import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { FONTS, type Tone, TYPE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { ALIGN_START } from '../../i18n/direction';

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
    textAlign: centered ? 'center' : ALIGN_START,
    writingDirection: direction,
  } as const;
  return <NativeText {...props} style={[look, style]} />;
};
