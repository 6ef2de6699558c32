import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  return (
    <Input
      soft
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon icon={Search} size={18} />}
      trailing={
        input.value !== '' && (
          <IconButton icon={X} label="Clear" color="muted" onPress={() => input.onChangeText('')} />
        )
      }
      {...input}
    />
  );
}
