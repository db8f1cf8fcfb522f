import { DEMO_PASSWORD } from '../../../dev/demo/seedDemoAccount';
import type { PreviewDevice } from './createPreviewDevice';

export async function registerAccount(
  { selectTab, fillField, pressButton }: PreviewDevice,
  email: string,
): Promise<void> {
  await selectTab('Create account');
  await fillField('Name', 'Lena Sommer');
  await fillField('E-mail', email);
  await fillField('Password', DEMO_PASSWORD);
  await pressButton('Create account');
}
