import {brandColors, darkPalette, lightPalette} from '../tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(textColors, backgroundColors) {
  return textColors.flatMap(text => backgroundColors.map(background => [text, background]));
}

function listTokenPairs(palette) {
  const {page, card, fill, raised, heading, body, muted, onPrimary, primary, danger, banner} =
    palette;
  const tones = Object.values(palette.tones);
  const gradientColors = Object.values(brandColors.gradients).flat();
  return [
    ...combineColors([heading, body, muted, ...tones.map(tone => tone.text)], [page, card]),
    ...combineColors(
      [heading, body, muted, palette.tones.green.text, palette.tones.red.text],
      [fill],
    ),
    ...combineColors(
      [heading, body, muted],
      tones.filter(tone => tone !== palette.tones.red).map(tone => tone.tint),
    ),
    ...combineColors([heading, body], [raised, palette.tones.red.tint]),
    ...combineColors([onPrimary], [primary, danger, banner, ...gradientColors]),
    ...combineColors([brandColors.mint], gradientColors),
    ...tones.map(tone => [tone.text, tone.tint]),
  ];
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every text and background pair of the %s theme has a contrast of 4.5', (_name, palette) => {
  const failingPairs = listTokenPairs(palette).filter(
    ([text, background]) => getContrastRatio(text, background) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
