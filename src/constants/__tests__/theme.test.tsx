import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_THEME, ELEVATED_DARK_THEME, LIGHT_THEME } from '../theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

function expectReadableText(textColor, backgroundColor) {
  expect(colord(textColor).contrast(backgroundColor)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
  ['elevated dark', ELEVATED_DARK_THEME],
])('text contrast of the %s theme', (_name, { colors, tints }) => {
  const tones = Object.keys(tints);

  it.each(['text', ...tones])('%s on the background', color => {
    expectReadableText(colors[color], colors.background);
  });

  it.each(['text', ...tones])('%s on a card', color => {
    expectReadableText(colors[color], colors.surface);
  });

  it.each(tones)('%s on its own tint', tone => {
    expectReadableText(colors[tone], tints[tone]);
  });

  it.each(tones)('muted banner text on the %s tint', tone => {
    expectReadableText(colors.muted, tints[tone]);
  });

  it('the label of a filled button', () => {
    expectReadableText(colors.onAccent, colors.accent);
  });

  it('the label of a selected segment', () => {
    expectReadableText(colors.text, colors.selectedSurface);
  });
});
