import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { TIGHT_FONT_SCALE } from '@/core/theme';

import { Icon } from '../basics/icon';
import { IconButton } from '../controls/icon-button';
import { TextField, type TextFieldProps } from './text-field';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      leading={<Icon icon={Search} tone="neutral" />}
      trailing={
        props.value !== '' && (
          <IconButton
            plain
            icon={X}
            tone="neutral"
            label={t('action.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
