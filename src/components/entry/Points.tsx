import { Text, type TextProps } from '../common';

export const Points = (props: TextProps) => (
  <Text weight="bold" tone="brand" {...props} />
);
