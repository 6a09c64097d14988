export type Tone = 'overdue' | 'due' | 'completed' | 'upcoming' | 'catchUp' | 'neutral' | 'warning';

interface ToneColors {
  text: string;
  fill: string;
  stripe: string;
}

const lightColors = {
  page: '#FFF9F1',
  card: '#FFFFFF',
  text: '#1F2937',
  secondary: '#5B6472',
  heading: '#225877',
  link: '#276E9A',
  primary: '#225877',
  onPrimary: '#FFFFFF',
  header: '#2C77A5',
  onHeader: '#FFFFFF',
  headerHighlight: '#5A96BA',
  headerMarker: '#FFC58A',
  accent: '#5FA7D1',
  tint: '#E8F4F8',
  border: '#C4CAD3',
  divider: '#E9ECF0',
  control: '#858F9E',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  backdrop: 'rgba(15, 30, 41, 0.55)',
  shadow: 'rgba(31, 41, 55, 0.12)',
  /** Behind photos and the camera preview. */
  viewer: '#1F2937',
  onViewer: '#FFFFFF',
  /** QR codes stay dark on light in both themes, for scanners. */
  codeBackground: '#FFFFFF',
  codeForeground: '#1A4359',
  onAvatar: '#1A4359',
};

export type Colors = typeof lightColors;

export interface Palette {
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_PALETTE: Palette = {
  colors: lightColors,
  tones: {
    overdue: { text: '#B91C1C', fill: '#FEE2E2', stripe: '#DC2626' },
    due: { text: '#9A4A00', fill: '#FFF4E6', stripe: '#FF9531' },
    completed: { text: '#0B7561', fill: '#E6FFFA', stripe: '#15AD90' },
    upcoming: { text: '#225877', fill: '#E8F4F8', stripe: '#5FA7D1' },
    catchUp: { text: '#5B3FA8', fill: '#F1ECFD', stripe: '#BCA7F5' },
    neutral: { text: '#5B6472', fill: '#F1F3F5', stripe: '#9AA6B2' },
    warning: { text: '#92400E', fill: '#FEF3C7', stripe: '#F59E0B' },
  },
};

export const DARK_PALETTE: Palette = {
  colors: {
    ...lightColors,
    page: '#0F1A22',
    card: '#1A2934',
    text: '#EDF2F6',
    secondary: '#A5B3BF',
    heading: '#B5DBF2',
    link: '#8ECBF3',
    primary: '#8ECBF3',
    onPrimary: '#0C2433',
    header: '#173B52',
    headerHighlight: '#2C5F7F',
    tint: '#203A4B',
    border: '#465A69',
    divider: '#2A3B48',
    control: '#8496A5',
    danger: '#FCA5A5',
    onDanger: '#3D0B0B',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.35)',
    viewer: '#070D12',
  },
  tones: {
    overdue: { text: '#FCA5A5', fill: '#47222A', stripe: '#F05252' },
    due: { text: '#FFC58A', fill: '#42301B', stripe: '#FF9531' },
    completed: { text: '#6FE0C8', fill: '#123C37', stripe: '#15AD90' },
    upcoming: { text: '#B5DBF2', fill: '#203A4B', stripe: '#5FA7D1' },
    catchUp: { text: '#CFC0FA', fill: '#332B55', stripe: '#BCA7F5' },
    neutral: { text: '#B9C5CF', fill: '#2A3B48', stripe: '#74838F' },
    warning: { text: '#FDE08A', fill: '#3F3514', stripe: '#F59E0B' },
  },
};

export const AVATAR_COLORS = [
  '#F29BA2',
  '#BCA7F5',
  '#F6B26B',
  '#8ECBF3',
  '#7BC6A4',
  '#9AA6B2',
] as const;

export function getAvatarColor(colorIndex: number): string {
  return AVATAR_COLORS[colorIndex % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
