import { useTranslation } from 'react-i18next';
import { getDeedIcon } from '../../constants/icons';
import { useOfferedDeeds } from '../../hooks/useOfferedDeeds';
import { hasDeed, toggleDeeds } from '../../store/drafts/deeds';
import { getDeedKey } from '../../utils/standardDeeds';
import { Chip, ChipGroup } from '../common';
import type { DraftPartProps } from './DraftPart';
import { Section } from './Section';

interface DeedSuggestionsProps extends DraftPartProps {
  onAdded: () => void;
}

/** The practices and recent deeds that the draft lacks, each added with one tap. */
export const DeedSuggestions = ({
  draft,
  onChange,
  onAdded,
}: DeedSuggestionsProps) => {
  const { t } = useTranslation();
  const { standardDeeds, recentDeeds } = useOfferedDeeds(draft.localDate);
  const suggestions = [
    ...standardDeeds.filter(deed => deed.practice),
    ...recentDeeds,
  ].filter(deed => !hasDeed(draft, deed));

  return (
    suggestions.length > 0 && (
      <Section title={t('entry.suggestions')}>
        <ChipGroup>
          {suggestions.map(deed => (
            <Chip
              key={getDeedKey(deed)}
              {...getDeedIcon(deed)}
              label={deed.description}
              onPress={() => {
                onChange(toggleDeeds(draft, [deed]));
                onAdded();
              }}
            />
          ))}
        </ChipGroup>
      </Section>
    )
  );
};
