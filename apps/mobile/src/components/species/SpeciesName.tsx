import { Text, type TextProps } from '@/components/ui';
import { hyphenateSpeciesName } from '@/lib/hyphenate-species-name';

/** A bird name that wraps between the elements of a long compound. `children` follow the name. */
export function SpeciesName({ name, children, ...textProps }: TextProps & { name: string }) {
  const hyphenatedName = hyphenateSpeciesName(name);
  return (
    <Text
      type="bird"
      // Android ignores soft hyphens while hyphenation is off.
      android_hyphenationFrequency={hyphenatedName === name ? 'none' : 'normal'}
      {...textProps}
    >
      {hyphenatedName}
      {children}
    </Text>
  );
}
