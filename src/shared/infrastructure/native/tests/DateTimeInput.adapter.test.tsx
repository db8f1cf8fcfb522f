import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { pressButton } from '../../../../../test/app/interactions';
import { createFakeServices } from '../../../../../test/fakes/createFakeServices';
import { NowProvider, ServicesProvider } from '../../../context';
import { createI18n } from '../../../i18n';
import { ThemeProvider } from '../../../ui';
import { NativeDateTimeInput } from '../DateTimeInput';

const PICKED_DATE = new Date('2027-01-12T18:00:00+01:00');
const onChange = jest.fn();

beforeEach(() => {
  onChange.mockClear();
  render(
    <ServicesProvider value={createFakeServices('http://api.test')}>
      <I18nextProvider i18n={createI18n('de')}>
        <NowProvider>
          <ThemeProvider appearance="dark">
            <NativeDateTimeInput
              label="Datum"
              mode="date"
              value={new Date('2027-01-08T18:00:00+01:00')}
              onChange={onChange}
            />
          </ThemeProvider>
        </NowProvider>
      </I18nextProvider>
    </ServicesProvider>,
  );
});

if (Platform.OS === 'ios') {
  it("gives the inline picker the app's language and appearance", () => {
    expect(screen.getByLabelText('Datum').props).toMatchObject({
      locale: 'de-DE',
      themeVariant: 'dark',
    });
  });

  it('reports the date from the inline picker', () => {
    fireEvent(screen.getByLabelText('Datum'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
} else {
  it('reports the date from the dialog', async () => {
    mockAndroidDialogDateChange(PICKED_DATE);

    await pressButton('Datum, Fr., 8. Jan.');

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('keeps the value when the dialog is dismissed', async () => {
    mockAndroidDialogDismissal();

    await pressButton(/Datum/);

    expect(onChange).not.toHaveBeenCalled();
  });
}
