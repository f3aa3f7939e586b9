import { useState, type ComponentProps } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { RENDER_DELAY_MS } from '@/lib/render-delay';
import { SearchField } from './Field';

interface DeferredSearchFieldProps extends Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> {
  /** Receives the trimmed text a frame after the keystroke. See `useDelayedValue`. */
  onSearch: (searchText: string) => void;
}

/** Owns the typed text, so that a keystroke appears without first rendering the parent and its list. */
export function DeferredSearchField({
  defaultValue = '',
  onSearch,
  ...fieldProps
}: DeferredSearchFieldProps) {
  const [inputText, setInputText] = useState(defaultValue);
  const scheduleSearch = useDebouncedCallback(onSearch, RENDER_DELAY_MS);

  function handleChangeText(text: string): void {
    setInputText(text);
    scheduleSearch(text.trim());
  }

  return <SearchField {...fieldProps} value={inputText} onChangeText={handleChangeText} />;
}
