import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { Text, type TextProps } from '../common';

/** Any count of worship. Quiet mode hides it. */
export const Points = (props: TextProps) =>
  !useAppSelector(state => state.profile.quietMode) && (
    <Text weight="bold" tone="brand" {...props} />
  );

export const AddedPoints = ({ points }: { points: number }) => {
  const { format } = useAppearance();
  return (
    <Points size="detail" maxFontSizeMultiplier={1.3}>
      {`+${format.number(points)}`}
    </Points>
  );
};
