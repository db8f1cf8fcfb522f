import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { createNativeFileService } from '../fileService';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { xlsx: 'xlsx', xls: 'xls', csv: ['csv'], plainText: 'text' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

describe('the native FileService', () => {
  it('reads the picked file from its URI', async () => {
    (pick as jest.Mock).mockResolvedValue([
      { uri: 'content://files/1', name: 'Ankauf.csv' },
    ]);
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response('Objekt'));

    const file = await createNativeFileService().pickSpreadsheet();

    expect(await (await file?.readContent())?.text()).toBe('Objekt');
    expect(fetchSpy).toHaveBeenCalledWith('content://files/1');
  });

  it('resolves with null when the picker is cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await createNativeFileService().pickSpreadsheet()).toBeNull();
  });

  it('shares text as a named UTF-8 file with its byte order mark', async () => {
    await createNativeFileService().shareFile({
      name: 'a.csv',
      mediaType: 'text/csv',
      text: '\uFEFF€',
    });

    expect(Share.open).toHaveBeenCalledWith({
      urls: ['data:text/csv;base64,77u/4oKs'],
      filenames: ['a.csv'],
      type: 'text/csv',
      useInternalStorage: true,
      failOnCancel: false,
    });
  });
});
