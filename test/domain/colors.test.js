import { calculateContrastRatio, lightenToContrast, parseColors } from '../../src/domain/colors';

describe('parseColors', () => {
  test.each([null, '', 'house special', 'tangerine', 'constructor'])('returns no color for %p', (colorText) => {
    expect(parseColors(colorText)).toEqual([]);
  });

  test('ignores letter case, hyphens and unknown words', () => {
    expect(parseColors('Hi-Vis  YELLOW')).toEqual(['#FFD92E']);
  });

  test('prefers the longest name', () => {
    expect(parseColors('green pumpkin')).toEqual(['#6E7135']);
  });

  test('returns two named colors in text order', () => {
    expect(parseColors('red/white')).toEqual(['#E5383B', '#FFFFFF']);
  });

  test('returns both colors of a pattern', () => {
    expect(parseColors('firetiger')).toEqual(['#9BE022', '#FF7A1A']);
  });

  test('returns at most two colors', () => {
    expect(parseColors('red, white and blue')).toHaveLength(2);
  });

  test('returns a repeated color once', () => {
    expect(parseColors('red with red flake')).toEqual(['#E5383B']);
  });

  test('ignores a finish that accompanies a color', () => {
    expect(parseColors('glow red')).toEqual(['#E5383B']);
  });

  test('returns the color of a finish that stands alone', () => {
    expect(parseColors('glow')).toEqual(['#DDFBD2']);
  });
});

test('calculateContrastRatio returns 21 for black and white', () => {
  expect(calculateContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe('lightenToContrast', () => {
  test('keeps a color that already reaches minRatio', () => {
    expect(lightenToContrast('#C6F135', '#0B2A43', 3)).toBe('#C6F135');
  });

  test('lightens a dark color until it reaches minRatio', () => {
    const color = lightenToContrast('#16191D', '#0B2A43', 3);
    expect(calculateContrastRatio(color, '#0B2A43')).toBeGreaterThanOrEqual(3);
  });
});
