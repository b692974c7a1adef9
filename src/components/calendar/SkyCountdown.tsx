import { View } from 'react-native';
import { SkyCard, Text } from '../common';

interface SkyCountdownProps {
  countdown: string;
  title: string;
  detail: string;
}

export const SkyCountdown = ({
  countdown,
  title,
  detail,
}: SkyCountdownProps) => (
  <SkyCard>
    <View>
      <Text size="detail" weight="medium" tone="skyGold" centered>
        {countdown}
      </Text>
      <Text
        size="title"
        weight="bold"
        tone="onSky"
        centered
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      <Text size="detail" tone="onSkySoft" centered>
        {detail}
      </Text>
    </View>
  </SkyCard>
);
