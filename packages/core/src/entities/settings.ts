import { z } from 'zod';
import { textSchema, type RecordMetadata } from './fields';

export const REMINDER_REPEATS = ['once', 'daily'] as const;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const settingsFieldsSchema = z.object({
  displayName: textSchema.trim().max(80),
  /** Quiet hours are off while quietStart equals quietEnd. */
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  reminderRepeat: z.enum(REMINDER_REPEATS),
  /** A BCP 47 language tag. The empty string selects the device's language. */
  locale: textSchema.max(35),
});
export type SettingsFields = z.infer<typeof settingsFieldsSchema>;
export type Settings = SettingsFields & RecordMetadata;

/** The epoch as updatedAt lets every edit win against the defaults. */
export function createDefaultSettings(userId: string): Settings {
  return {
    id: userId,
    displayName: '',
    quietStart: '00:00',
    quietEnd: '00:00',
    reminderRepeat: 'once',
    locale: '',
    updatedAt: new Date(0).toISOString(),
  };
}
