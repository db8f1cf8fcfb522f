import moment from 'moment';

export const DUE_PRESETS = ['tomorrow', 'inThreeDays', 'nextWeek'] as const;
type DuePreset = (typeof DUE_PRESETS)[number];

const DAY_OFFSETS: Record<DuePreset, number> = {
  tomorrow: 1,
  inThreeDays: 3,
  nextWeek: 7,
};
const PRESET_HOUR = 9;

export function getPresetDueDate(preset: DuePreset, now: Date): Date {
  return moment(now)
    .add(DAY_OFFSETS[preset], 'days')
    .hour(PRESET_HOUR)
    .startOf('hour')
    .toDate();
}
