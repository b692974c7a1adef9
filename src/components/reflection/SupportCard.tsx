import { findCountryHelp, type HelpLine } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { Card, IconTile, Notice, Row, Text } from '../common';

export const SupportCard = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const countryCode = useAppSelector(state => state.profile.countryCode);
  const help = findCountryHelp(countryCode);
  const { run, hasFailed } = useTask();

  const formatHours = ({ hours }: HelpLine) => {
    if (hours === 'always') {
      return t('support.allHours');
    }
    return hours
      ? t('support.hours', {
          from: format.time(hours.from),
          to: format.time(hours.to),
        })
      : t('support.hoursUnknown');
  };

  const formatDetails = (line: HelpLine) =>
    format.joinParts([
      formatHours(line),
      ...(line.notes ?? []).map(note => t(`support.notes.${note}`)),
      line.extension && t('support.extension', { extension: line.extension }),
    ]);

  const renderLine = (name: string, number: string, details: string) => (
    <Row
      key={number}
      role="link"
      icon="phone"
      tone="teal"
      title={name}
      detail={
        <>
          <Text size="heading" weight="bold" tone="teal">
            {format.isolateLtr(number)}
          </Text>
          <Text size="detail" tone="secondary">
            {details}
          </Text>
        </>
      }
      onPress={() =>
        run(() => Linking.openURL(`tel:${number.replaceAll(' ', '')}`))
      }
    />
  );

  return (
    <>
      <Card>
        <IconTile icon="heart" tone="rose" />
        <Text>{t('support.text')}</Text>
        {!help && <Text weight="medium">{t('support.elsewhere')}</Text>}
      </Card>
      {help && (
        <Card variant="rows">
          {help.lines.map(line =>
            renderLine(
              t(`support.lines.${line.id}`),
              line.number,
              formatDetails(line),
            ),
          )}
          {renderLine(
            t('support.emergency'),
            help.emergency,
            t('support.allHours'),
          )}
        </Card>
      )}
      {hasFailed && <Notice text={t('support.dialFailed')} />}
    </>
  );
};
