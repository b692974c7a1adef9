import { ERASED_CONTENT, parseQuery } from '@muhasabah/core';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PALETTES } from '../../constants/theme';
import { AppearanceContext } from '../../context/AppearanceContext';
import { getFormats } from '../../i18n/formats';
import { Excerpt } from './Excerpt';

const APPEARANCE = {
  scheme: 'light',
  colors: PALETTES.light,
  format: getFormats('en'),
};
const ENTRY = { ...ERASED_CONTENT, body: 'Soup for iftar.', otherVersions: [] };

test.each([
  [1, 2],
  [2, 4],
])(
  'at fontScale %i a search excerpt has %i lines',
  (fontScale, expectedLineCount) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(
      <AppearanceContext value={APPEARANCE}>
        <Excerpt entry={ENTRY} terms={parseQuery('iftar')} />
      </AppearanceContext>,
    );
    expect(screen.getByText(ENTRY.body)).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);
