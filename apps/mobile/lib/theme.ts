/** The one source of the look. Tailwind, the icons, the map style and the app icon read it. */
export const COLORS = {
  white: '#FFFFFF',
  /** On the map. */
  water: '#C8DFEA',
  roast: {
    10: '#351000',
    20: '#532207',
    30: '#6F371B',
    40: '#8C4E30',
    50: '#A96646',
    60: '#C77F5D',
    70: '#E69975',
    80: '#FFB695',
    90: '#FFDBCC',
    95: '#FFEDE6',
    98: '#FFF8F6',
  },
  honey: {
    10: '#271900',
    20: '#412D00',
    30: '#5E4200',
    40: '#7C5800',
    50: '#9B6F00',
    60: '#BC8800',
    70: '#DBA11A',
    80: '#FABC38',
    90: '#FFDEA6',
    95: '#FFEFD7',
    98: '#FFF8F3',
  },
  pistachio: {
    10: '#131F00',
    20: '#233600',
    30: '#354E02',
    40: '#4C671B',
    50: '#648032',
    60: '#7D9B49',
    70: '#96B661',
    80: '#B1D279',
    90: '#CDEE92',
    95: '#DBFD9F',
    98: '#F1FFD3',
  },
  oat: {
    10: '#201B15',
    20: '#352F29',
    30: '#4C463E',
    40: '#645D55',
    50: '#7E766D',
    60: '#988F86',
    70: '#B3AAA0',
    80: '#CFC5BB',
    90: '#ECE1D6',
    95: '#FAEFE4',
    98: '#FFF8F4',
  },
  jam: {
    10: '#40000C',
    20: '#68001A',
    30: '#910429',
    40: '#B3263E',
    50: '#D54054',
    60: '#F7596C',
    70: '#FF8890',
    80: '#FFB3B6',
    90: '#FFDADA',
    95: '#FFEDEC',
    98: '#FFF8F7',
  },
} as const;

/** Grounds and lines, named by role. These are the only colours that a class can name. */
export const ROLE_COLORS = {
  white: COLORS.white,
  page: COLORS.oat[98],
  surface: COLORS.oat[95],
  divider: COLORS.oat[90],
  'outline-soft': COLORS.oat[80],
  outline: COLORS.oat[50],
  inverse: COLORS.oat[20],
  ink: COLORS.oat[10],
  action: COLORS.roast[40],
  'action-tint': COLORS.roast[95],
  'action-deep': COLORS.roast[30],
  'action-soft': COLORS.roast[80],
  'points-tint': COLORS.honey[95],
  'points-chosen': COLORS.honey[90],
  'points-bright': COLORS.honey[80],
  'points-outline': COLORS.honey[60],
  'points-fill': COLORS.honey[50],
  'points-strong': COLORS.honey[40],
  'good-tint': COLORS.pistachio[95],
  'good-wash': COLORS.pistachio[98],
  danger: COLORS.jam[40],
  'danger-tint': COLORS.jam[95],
} as const;

/** Colours for text and icons, named by meaning. */
export const TONES = {
  ink: COLORS.oat[10],
  soft: COLORS.oat[30],
  muted: COLORS.oat[40],
  action: COLORS.roast[40],
  points: COLORS.honey[30],
  good: COLORS.pistachio[40],
  danger: COLORS.jam[40],
  inverse: COLORS.white,
  /** Points on a dark ground. */
  glow: COLORS.honey[90],
} as const;
export type Tone = keyof typeof TONES;

export const RADII = { sm: 8, md: 14, lg: 18, xl: 22 } as const;

export const SHADOWS = {
  card: { boxShadow: '0 2px 12px rgba(53, 16, 0, 0.07)' },
  float: { boxShadow: '0 6px 20px rgba(53, 16, 0, 0.12)' },
} as const;

export const FONTS = {
  heading: 'Epilogue_700Bold',
  regular: 'BeVietnamPro_400Regular',
  strong: 'BeVietnamPro_600SemiBold',
  icons: 'feather',
} as const;

/** Font size and line height. */
export const TEXT_SIZES = {
  xs: [11, 15],
  sm: [13, 19],
  md: [14, 20],
  base: [15, 22],
  lg: [16, 22],
  xl: [21, 28],
  '2xl': [32, 40],
} satisfies Record<string, [size: number, line: number]>;

/** The widest that the app gets on a tablet or in a browser window. */
export const COLUMN_WIDTH = 560;
