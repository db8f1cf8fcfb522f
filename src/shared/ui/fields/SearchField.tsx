import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      role="searchbox"
      label={props.placeholder}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
