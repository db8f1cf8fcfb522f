import moment from 'moment';
import type { PreviewDevice } from './createPreviewDevice';

/** Advances the device's clock to the hour after noon of its next day, and restarts the app. */
export async function restartNextDay({ page }: PreviewDevice): Promise<void> {
  const appUrl = page.url();
  const deviceTime = moment(await page.evaluate(() => Date.now()));
  // Playwright's clock starts at 0, which makes a running spring animation overflow.
  await page.goto('about:blank');
  await page.clock.setSystemTime(deviceTime.add(1, 'day').hour(12).toDate());
  await page.goto(appUrl);
}
