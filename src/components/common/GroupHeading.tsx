import { Text } from './Text';

interface GroupHeadingProps {
  children: string;
}

export const GroupHeading = ({ children }: GroupHeadingProps) => (
  <Text
    role="heading"
    aria-level={2}
    size="caption"
    weight="bold"
    tone="secondary"
  >
    {children}
  </Text>
);
