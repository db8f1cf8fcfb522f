import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../../shared/ui';
import {
  PLACEHOLDER_NAMES,
  type PlaceholderName,
} from '../domain/placeholders';

export function PlaceholderChips({
  onSelect,
}: {
  onSelect(name: PlaceholderName): void;
}) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-5 -mt-1.5"
      contentContainerClassName="gap-2 px-5"
    >
      {PLACEHOLDER_NAMES.map(name => {
        const label = t(`templates.placeholders.${name}`);
        return (
          <Chip
            key={name}
            icon={Plus}
            label={label}
            accessibilityLabel={t('templates.form.insert', { label })}
            onPress={() => onSelect(name)}
          />
        );
      })}
    </ScrollView>
  );
}
