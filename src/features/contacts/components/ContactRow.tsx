import type { Contact } from '@giebel/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../../shared/ui';
import { formatContactRole } from '../domain/contactText';

interface ContactRowProps extends Partial<ComponentProps<typeof ListRow>> {
  contact: Contact;
}

export function ContactRow({ contact, ...rowProps }: ContactRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={formatContactRole(t, contact)}
      {...rowProps}
    />
  );
}
