import { startTransition, useState, type ComponentProps } from 'react';
import { SearchField } from './Field';

interface DeferredSearchFieldProps extends Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> {
  /** Receives the trimmed text inside a transition, so that the next keystroke interrupts the render. */
  onSearch: (searchText: string) => void;
}

/** Owns the typed text, so that a keystroke appears without first rendering the parent and its list. */
export function DeferredSearchField({
  defaultValue = '',
  onSearch,
  ...fieldProps
}: DeferredSearchFieldProps) {
  const [inputText, setInputText] = useState(defaultValue);

  function handleChangeText(text: string): void {
    setInputText(text);
    startTransition(() => onSearch(text.trim()));
  }

  return <SearchField {...fieldProps} value={inputText} onChangeText={handleChangeText} />;
}
