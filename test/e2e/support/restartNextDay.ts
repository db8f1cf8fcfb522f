import moment from 'moment';
import type { PreviewDevice } from './createPreviewDevice';

/** Advances the device's clock to noon of its next day, and restarts the app. */
export async function restartNextDay({ page }: PreviewDevice): Promise<void> {
  const deviceTime = moment(await page.evaluate(() => Date.now()));
  await page.clock.setSystemTime(deviceTime.add(1, 'day').hour(12).toDate());
  await page.reload();
}
