import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';

it('recovers from a failed launch through Restart', async () => {
  const { storage, restartApp } = await renderApp();
  jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await restartApp();

  await pressButton('Restart Giebel');

  expect(screen.getByText('Add your first property')).toBeOnTheScreen();
});
