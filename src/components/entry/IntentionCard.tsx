import { Card, Row, UserText } from '../common';

interface IntentionCardProps {
  title: string;
  intention?: string;
}

export const IntentionCard = ({ title, intention }: IntentionCardProps) =>
  !!intention && (
    <Card variant="rows">
      <Row
        icon="weather-sunset-up"
        tone="gold"
        title={title}
        detail={<UserText text={intention} tone="secondary" />}
      />
    </Card>
  );
