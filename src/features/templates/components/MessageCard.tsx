import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, LinkButton, Text, TextField } from '../../../shared/ui';
import type { MessageDraft } from '../hooks/useMessageDraft';
import { MessageText } from './MessageText';

export function MessageCard({
  text,
  channel,
  subject,
  setSubject,
}: MessageDraft) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const hasSubject = channel === 'mail';
  return (
    <Card>
      <View className="flex-row items-center gap-3 border-b border-border bg-subtle px-3.5">
        <Text variant="secondary" numberOfLines={2} className="my-1.5 flex-1">
          {hasSubject && subject && !isEditing
            ? subject
            : t('templates.send.message')}
        </Text>
        <LinkButton
          icon={isEditing ? Check : Pencil}
          label={t(isEditing ? 'common.done' : 'templates.send.editText')}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      <View className="gap-3 p-3.5">
        {isEditing && hasSubject && (
          <TextField
            label={t('templates.send.subject')}
            value={subject}
            onChangeText={setSubject}
            returnKeyType="done"
          />
        )}
        {isEditing ? (
          <TextField
            label={t('templates.form.body')}
            isLabelHidden={!hasSubject}
            multiline
            scrollEnabled={false}
            autoFocus
            value={text.editorText}
            onChangeText={text.changeText}
          />
        ) : (
          <MessageText segments={text.segments} />
        )}
      </View>
    </Card>
  );
}
