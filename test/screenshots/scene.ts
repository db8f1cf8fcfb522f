import type { DemoAccountKind } from '../../dev/demo/seedDemoAccount';
import type { PreviewDevice } from '../e2e/support/createPreviewDevice';
import type { PreviewEnvironment } from '../e2e/support/startPreviewEnvironment';

export interface SceneContext extends PreviewDevice {
  environment: PreviewEnvironment;
  /** Saves the current screen in light and dark. */
  captureScreen(name: string): Promise<void>;
}

/** A walk through some screens. Each file in scenes/ exports an array of them as `scenes`. */
export interface Scene {
  /** The demo account that is signed in first. */
  account?: DemoAccountKind;
  run(context: SceneContext): Promise<void>;
}

/** Opens the demo property that has a contact, an overdue task and five history entries. */
export async function openDemoProperty({
  t,
  selectTab,
  pressButton,
}: PreviewDevice): Promise<void> {
  await selectTab(t('common.tabs.pipeline'));
  await pressButton(/Lindenstraße 14/);
}
