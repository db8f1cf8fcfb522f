import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { parseJson } from '../infrastructure';
import type { KeyValueStorage } from '../ports';
import { createRequiredContext } from './createRequiredContext';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const PIPELINE_SORT_KEYS = [
  'nextStep',
  'newest',
  'price',
  'pricePerSqm',
  'yield',
] as const;
const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  pipelineSortKey: z.enum(PIPELINE_SORT_KEYS).catch('nextStep'),
});

/** Choices that belong to the device and are not synced. */
export type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesState extends Preferences {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export async function loadPreferencesStore(storage: KeyValueStorage) {
  const storedPreferences = preferencesSchema.safeParse(
    parseJson(await storage.getItem(PREFERENCES_KEY)),
  ).data;
  return createStore<PreferencesState>((setState, getState) => ({
    ...(storedPreferences ?? preferencesSchema.parse({})),
    updatePreferences(changes) {
      setState(changes);
      return storage.setItem(PREFERENCES_KEY, JSON.stringify(getState()));
    },
  }));
}

const [PreferencesProvider, usePreferencesStore] = createRequiredContext<
  Awaited<ReturnType<typeof loadPreferencesStore>>
>('PreferencesProvider');
export { PreferencesProvider };

export function usePreferences(): PreferencesState {
  return useStore(usePreferencesStore());
}
