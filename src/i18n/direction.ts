import type { Direction } from '@muhasabah/core';
import {
  Platform,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

const isBrowser = Platform.OS === 'web';

/** Props that lay a View out in a direction at once, where I18nManager would need a restart. */
export const directed = (direction: Direction, style?: StyleProp<ViewStyle>) =>
  isBrowser ? { dir: direction, style } : { style: [style, { direction }] };

/** On a phone, a Text's "left" already means the start of its layout's direction. */
export const ALIGN_START = (
  isBrowser ? 'start' : 'left'
) as TextStyle['textAlign'];
