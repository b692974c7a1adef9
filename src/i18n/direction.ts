import type { Direction } from '@muhasabah/core';
import type { StyleProp, ViewStyle } from 'react-native';

/** Props that lay a View out in a direction at once, where I18nManager would need a restart. */
export const getDirectionProps = (
  direction: Direction,
  style?: StyleProp<ViewStyle>,
) => ({ style: [style, { direction }] });
