import fullGlyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import iconGlyphs from '../iconGlyphs.json';

it('has the code points of the installed icon font', () => {
  expect(fullGlyphMap).toMatchObject(iconGlyphs);
});
