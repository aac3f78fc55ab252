export const lightPalette = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F1F3F6',
  border: '#E0E0E0',
  inputBorder: '#8A8A8A',
  track: '#E5E7EB',
  text: '#1A1A1A',
  textSecondary: '#666666',
  action: '#000000',
  onAction: '#FFFFFF',
  accent: '#4F46E5',
  accentTint: '#EEEDFC',
  success: '#1B7A36',
  successTint: '#E7F6EC',
  warning: '#B45309',
  warningTint: '#FFF7EB',
  danger: '#C81E3C',
  dangerTint: '#FDEEF0',
  streak: '#E8650A',
  recording: '#E11D48',
  backdrop: 'rgba(0, 0, 0, 0.25)',
  science: '#0E7490',
  history: '#B45309',
  economics: '#1B7A36',
  technology: '#4F46E5',
  arts: '#BE185D',
  philosophy: '#7E22CE',
  health: '#C81E3C',
  other: '#475569',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#141416',
  card: '#1C1C20',
  inset: '#27272C',
  border: '#2E2E33',
  inputBorder: '#71717A',
  track: '#34343A',
  text: '#F5F5F0',
  textSecondary: '#A1A1AA',
  action: '#F5F5F0',
  onAction: '#141416',
  accent: '#A5B4FC',
  accentTint: '#24263D',
  success: '#6EE7A0',
  successTint: '#17301F',
  warning: '#FDBA74',
  warningTint: '#2E2215',
  danger: '#FDA4AF',
  dangerTint: '#351A20',
  streak: '#FB923C',
  recording: '#FF4D6A',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  science: '#67D4EC',
  history: '#FBBF77',
  economics: '#6EE7A0',
  technology: '#A5B4FC',
  arts: '#F9A8D4',
  philosophy: '#D8B4FE',
  health: '#FDA4AF',
  other: '#B6C2D2',
};

/** The navy surface of hero cards and immersive screens, the same in both colour schemes. */
export const heroPalette: Palette = {
  ...darkPalette,
  background: '#1A233A',
  card: '#252E46',
  inset: '#2C364F',
  border: '#3A4560',
  inputBorder: '#7C88A1',
  track: '#333C54',
  text: '#FFFFFF',
  textSecondary: '#A9B5C9',
  action: '#FFFFFF',
  onAction: '#111827',
  accentTint: '#2C364F',
  warningTint: '#332F38',
};

/** Returns a `#RRGGBB` colour at 12% opacity. */
export function getTint(color: string): string {
  return `${color}1F`;
}

export const medalColors = {
  bronze: { highlight: '#E3AA7C', shade: '#A35F2C', engraving: '#4F2A0F' },
  silver: { highlight: '#E4E8EE', shade: '#97A1B0', engraving: '#3B4454' },
  gold: { highlight: '#F7DE7E', shade: '#C9961A', engraving: '#5E4305' },
};
