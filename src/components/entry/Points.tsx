import { useAppSelector } from '../../hooks/useStore';
import { Text, type TextProps } from '../common';

/** Any count of worship. Quiet mode hides it. */
export const Points = (props: TextProps) =>
  !useAppSelector(state => state.profile.quietMode) && (
    <Text weight="bold" tone="brand" {...props} />
  );
