import { ERASED_CONTENT } from '@muhasabah/core';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AppearanceProvider } from '../../context/AppearanceProvider';
import { Excerpt } from './Excerpt';

const ENTRY = { ...ERASED_CONTENT, body: 'Soup for iftar.' };

test.each([
  [1, 2],
  [2, 4],
])(
  'at fontScale %i a search excerpt has %i lines',
  (fontScale, expectedLineCount) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(
      <AppearanceProvider language="en" theme="light">
        <Excerpt entry={ENTRY} query="iftar" />
      </AppearanceProvider>,
    );
    expect(screen.getByText(ENTRY.body)).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);
