import { useColorScheme, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { cell: 3, control: 8, panel: 12 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const typeScale = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

const light = {
  dark: false,
  colors: {
    ground: '#FFFFFF',
    surface: '#F2F6F7',
    raised: '#FFFFFF',
    line: '#DCE5E8',
    outline: '#7C9199',
    ink: '#10242B',
    muted: '#51666E',
    accent: '#006B7D',
    onAccent: '#FFFFFF',
    accentWash: '#E0F1F4',
    good: '#1B6E3C',
    goodWash: '#E3F4E9',
    warning: '#855300',
    warningWash: '#FCF1DA',
    danger: '#B3261E',
    dangerWash: '#FCEBE9',
    pressed: '#10242B14',
    scrim: '#10242B73',
  },
  courseColors: {
    teal: '#0E9594',
    blue: '#2F74DE',
    violet: '#7C5CDB',
    pink: '#D6489A',
    red: '#DB4540',
    orange: '#E0721B',
    yellow: '#C49A06',
    green: '#3D9A47',
  },
};

export type Theme = typeof light;
export type ColorName = keyof Theme['colors'];
export type CourseColorName = keyof Theme['courseColors'];

const dark: Theme = {
  dark: true,
  colors: {
    ground: '#0C1417',
    surface: '#162226',
    raised: '#111B1F',
    line: '#27373D',
    outline: '#647C84',
    ink: '#E7F0F2',
    muted: '#9BB0B7',
    accent: '#5CCBDC',
    onAccent: '#04252B',
    accentWash: '#11353C',
    good: '#74D19A',
    goodWash: '#14301F',
    warning: '#F0BC62',
    warningWash: '#33280F',
    danger: '#FF9A90',
    dangerWash: '#3B1B19',
    pressed: '#E7F0F21A',
    scrim: '#000000A6',
  },
  courseColors: {
    teal: '#3FC7C0',
    blue: '#6EA8FF',
    violet: '#AC94FA',
    pink: '#F584C2',
    red: '#F97B74',
    orange: '#F9A057',
    yellow: '#E9CB4F',
    green: '#72CB7A',
  },
};

export const themes = { light, dark };

/** What a badge, banner or meter means, as its ink and the wash behind it. */
export const tones = {
  neutral: { ink: 'muted', wash: 'surface' },
  info: { ink: 'accent', wash: 'accentWash' },
  good: { ink: 'good', wash: 'goodWash' },
  warning: { ink: 'warning', wash: 'warningWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>;
export type Tone = keyof typeof tones;

export const SHADOW = '0 6px 20px rgba(4, 37, 43, 0.28)';

/** The colours for the system's light or dark setting. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}
