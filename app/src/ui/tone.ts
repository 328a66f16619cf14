import type { ColorRole } from './theme';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  info: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'successText', background: 'successSoft' },
  warning: { foreground: 'warningText', background: 'warningSoft' },
  danger: { foreground: 'dangerText', background: 'dangerSoft' },
};
