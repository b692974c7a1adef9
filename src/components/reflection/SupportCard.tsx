import { helpFor, type HelpLine } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { Card, IconTile, Notice, Row, Text } from '../common';

// Left-to-right embedding keeps the groups of a number in order among Arabic words.
const inDialOrder = (number: string) => `\u202A${number}\u202C`;

export const SupportCard = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const help = helpFor(useAppSelector(state => state.profile.countryCode));
  const { run, hasFailed } = useTask();

  const hoursOf = ({ hours }: HelpLine) => {
    if (typeof hours === 'string') {
      return t('support.allHours');
    }
    return hours
      ? t('support.hours', {
          from: format.digits(hours.from),
          to: format.digits(hours.to),
        })
      : t('support.hoursUnknown');
  };

  const lines: HelpLine[] = help
    ? [
        ...help.lines,
        {
          name: t('support.emergency'),
          number: help.emergency,
          hours: 'always',
        },
      ]
    : [];
  return (
    <>
      <Card>
        <IconTile icon="heart" tone="rose" />
        <Text>{t('support.text')}</Text>
        {!help && <Text weight="medium">{t('support.elsewhere')}</Text>}
      </Card>
      {help && (
        <Card variant="rows">
          {lines.map(line => (
            <Row
              key={line.number}
              role="link"
              icon="phone"
              tone="teal"
              title={`${line.name} · ${inDialOrder(line.number)}`}
              detail={[
                line.extension &&
                  t('support.extension', { extension: line.extension }),
                hoursOf(line),
                line.region,
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() =>
                run(() =>
                  Linking.openURL(`tel:${line.number.replaceAll(' ', '')}`),
                )
              }
            />
          ))}
        </Card>
      )}
      {hasFailed && <Notice text={t('support.dialFailed')} />}
    </>
  );
};
