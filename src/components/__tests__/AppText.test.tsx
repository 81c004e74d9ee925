import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AppText } from '../AppText';

describe('at a system font scale of 2', () => {
  beforeAll(() => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  });

  it('doubles body text', () => {
    render(<AppText>Text</AppText>);
    expect(screen.getByText('Text')).toHaveStyle({
      fontSize: 32,
      lineHeight: 44,
    });
  });

  it('limits both fontSize and lineHeight to maxFontScale', () => {
    render(<AppText maxFontScale={1.5}>Text</AppText>);
    expect(screen.getByText('Text')).toHaveStyle({
      fontSize: 24,
      lineHeight: 33,
    });
  });
});

it.each([
  ['Fehler\u00adberichte', 'normal'],
  ['Workstation', 'none'],
])("sets Android's hyphenation of %s to %s", (text, expectedFrequency) => {
  render(<AppText>{text}</AppText>);
  expect(screen.getByText(text)).toHaveProp(
    'android_hyphenationFrequency',
    expectedFrequency,
  );
});
