import { normalizeText } from './text';

/** Maps normalized color names to one color, or to the two colors of a pattern. */
const COLORS_BY_NAME = {
  amber: ['#E09B2D'],
  ayu: ['#9CA86B', '#F4EFD8'],
  beige: ['#E3D3B0'],
  black: ['#16191D'],
  'black nickel': ['#3F4750'],
  blue: ['#2F80ED'],
  bluegill: ['#4F7F86', '#F29A38'],
  bone: ['#EFE8D5'],
  brass: ['#D4A94F'],
  bronze: ['#B07D48'],
  brown: ['#85562F'],
  bubblegum: ['#FF8FC7'],
  camo: ['#6B7042', '#85562F'],
  chartreuse: ['#C6F135'],
  chrome: ['#DCE4EB'],
  claret: ['#7F1734'],
  clear: ['#DDF0F7'],
  clown: ['#FFD92E', '#E5383B'],
  copper: ['#C8743C'],
  crawfish: ['#B5482A', '#5C3A21'],
  cream: ['#F8F0D5'],
  'dark blue': ['#1C3F8F'],
  'dark green': ['#1F5C34'],
  'electric chicken': ['#FF6FB1', '#C6F135'],
  'fire tiger': ['#9BE022', '#FF7A1A'],
  firetiger: ['#9BE022', '#FF7A1A'],
  glow: ['#DDFBD2'],
  gold: ['#F0C245'],
  golden: ['#F0C245'],
  gray: ['#98A2AD'],
  green: ['#43B05C'],
  'green pumpkin': ['#6E7135'],
  grey: ['#98A2AD'],
  gunmetal: ['#535C66'],
  'june bug': ['#4B2A6B', '#2FA86B'],
  junebug: ['#4B2A6B', '#2FA86B'],
  'light blue': ['#9AD1F5'],
  'light green': ['#B4E3A8'],
  lime: ['#8FE53A'],
  moss: ['#66793F'],
  'motor oil': ['#6B5A1E'],
  navy: ['#1B2A5C'],
  nickel: ['#C3CAD1'],
  olive: ['#84893B'],
  orange: ['#FF7A1A'],
  'pale green': ['#B4E3A8'],
  peach: ['#FFC09A'],
  peacock: ['#1E6F5C'],
  pearl: ['#F5F3EC'],
  'pearl white': ['#F5F3EC'],
  perch: ['#8FA83C', '#F2762E'],
  pink: ['#FF6FB1'],
  plum: ['#6E2C5B'],
  pumpkin: ['#B5742F'],
  pumpkinseed: ['#B5742F'],
  purple: ['#8447C9'],
  'rainbow trout': ['#9DB58A', '#F29CB0'],
  red: ['#E5383B'],
  'root beer': ['#7A4521'],
  rust: ['#B7501F'],
  'sexy shad': ['#A9BFD1', '#E7EE5A'],
  shad: ['#C2D0DB'],
  silver: ['#CBD5DE'],
  smoke: ['#7C858D'],
  tan: ['#D2B080'],
  teal: ['#1FA6A0'],
  transparent: ['#DDF0F7'],
  violet: ['#9B63E0'],
  watermelon: ['#5F8A3C'],
  white: ['#FFFFFF'],
  yellow: ['#FFD92E'],
};

/** Names that describe a finish when the text also names a color: "glow red" is red. */
const FINISH_NAMES = ['clear', 'glow', 'shad', 'transparent'];
const NAMES_BY_DESCENDING_LENGTH = Object.keys(COLORS_BY_NAME).sort((first, second) => second.length - first.length);
const NAME_PATTERN = new RegExp(`\\b(?:${NAMES_BY_DESCENDING_LENGTH.join('|')})\\b`, 'g');
const MAX_COLOR_COUNT = 2;

/**
 * Returns the first two distinct colors that `colorText` names, as `#RRGGBB`. The array is empty when it names none.
 * @param {string | null | undefined} colorText
 * @returns {string[]}
 */
export function parseColors(colorText) {
  const names = normalizeText(colorText).replace(/-/g, ' ').match(NAME_PATTERN) ?? [];
  const hueNames = names.filter((name) => !FINISH_NAMES.includes(name));
  const colors = (hueNames.length > 0 ? hueNames : names).flatMap((name) => COLORS_BY_NAME[name]);
  return [...new Set(colors)].slice(0, MAX_COLOR_COUNT);
}

function parseChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function calculateLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#RRGGBB` colors. */
export function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function mixWithWhite(color, whitePercent) {
  const channels = parseChannels(color).map((channel) => Math.round(channel + ((255 - channel) * whitePercent) / 100));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Mixes `color` with white until its contrast with the dark `background` reaches `minRatio`. */
export function lightenToContrast(color, background, minRatio) {
  for (let whitePercent = 0; whitePercent < 100; whitePercent += 5) {
    const mixedColor = mixWithWhite(color, whitePercent);
    if (calculateContrastRatio(mixedColor, background) >= minRatio) return mixedColor;
  }
  return mixWithWhite(color, 100);
}
