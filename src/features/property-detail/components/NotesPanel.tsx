import { useTranslation } from 'react-i18next';
import { Button, Card, Text, TextField } from '../../../shared/ui';
import type { PropertyDetailViewModel } from '../hooks/usePropertyDetailViewModel';

export function NotesPanel({
  property,
  noteDraft,
  hasNoteDraft,
  changeNoteText,
  addNote,
}: PropertyDetailViewModel) {
  const { t } = useTranslation();
  return (
    <>
      {property.notes !== '' && (
        <Card className="p-3.5">
          <Text selectable>{property.notes}</Text>
        </Card>
      )}
      <TextField
        label={t('propertyDetail.notes.label')}
        isLabelHidden
        placeholder={t('propertyDetail.notes.placeholder')}
        multiline
        value={noteDraft.text}
        error={noteDraft.error}
        onChangeText={changeNoteText}
      />
      <Button
        label={t('propertyDetail.notes.add')}
        isCompact
        isDisabled={!hasNoteDraft}
        onPress={addNote}
      />
    </>
  );
}
