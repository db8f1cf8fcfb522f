import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { TextColor } from '../theme/tokens';

export function Spinner({ color = 'info' }: { color?: TextColor }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
}
