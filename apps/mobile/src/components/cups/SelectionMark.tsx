import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { colors, radius } from '@/theme';

/** The visual state of a checkbox or radio row. The row itself sets `aria-checked`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={16} color="card" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.azureText, backgroundColor: colors.azureText },
});
