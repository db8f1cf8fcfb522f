import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { Card, Field, Text } from '../../../shared/ui';
import { fillPlaceholders } from '../domain/placeholders';
import { formatPlaceholderData } from '../domain/placeholderValues';
import { MessageText } from './MessageText';

const EXAMPLE_DATA = {
  contact_name: 'Erika Mustermann',
  address: 'Musterstraße 1, 04109 Leipzig',
  price: 289_000,
  rooms: 3,
  offer_price: 270_000,
};
const EXAMPLE_SENDER_NAME = 'Max Mustermann';

export function TemplatePreview({ body }: { body: string }) {
  const { t } = useTranslation();
  const { displayName } = useSettings();
  const values = formatPlaceholderData(
    {
      ...EXAMPLE_DATA,
      property_title: t('templates.form.exampleTitle'),
      my_name: displayName || EXAMPLE_SENDER_NAME,
    },
    useFormatters(),
  );
  const segments = fillPlaceholders(body, values);
  const token = segments.find(({ kind }) => kind === 'unresolved')?.text;
  return (
    <Field
      label={t('templates.form.preview')}
      warning={token && t('templates.form.unknownToken', { token })}
    >
      <Card className="p-3.5">
        {body === '' ? (
          <Text color="secondary">{t('templates.form.emptyPreview')}</Text>
        ) : (
          <MessageText segments={segments} shouldMarkValues />
        )}
      </Card>
    </Field>
  );
}
