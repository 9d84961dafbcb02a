import { Colors, DarkColors } from '../../theme';

/** Text and background pairs, each with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { color: Colors.textSecondary, backgroundColor: Colors.canvas },
  primary: { color: Colors.onPrimaryTint, backgroundColor: Colors.primaryTint },
  info: { color: Colors.selection, backgroundColor: Colors.selectionTint },
  success: { color: Colors.success, backgroundColor: Colors.successTint },
  warning: { color: Colors.warning, backgroundColor: Colors.warningTint },
  danger: { color: Colors.danger, backgroundColor: Colors.dangerTint },
  darkProgress: {
    color: DarkColors.progress,
    backgroundColor: DarkColors.progressTint,
  },
  darkReminder: {
    color: DarkColors.reminder,
    backgroundColor: DarkColors.reminderTint,
  },
  darkSuccess: {
    color: DarkColors.success,
    backgroundColor: DarkColors.successTint,
  },
  darkDanger: {
    color: DarkColors.danger,
    backgroundColor: DarkColors.dangerTint,
  },
} as const;

export type Tone = keyof typeof TONES;
