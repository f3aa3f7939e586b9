import { LIMITS } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { fieldOutline, IconButton, Labelled } from '@/components/ui';
import { colors, fonts, TOUCH_TARGET } from '@/theme';

const { min, max } = LIMITS.count;

interface CountFieldProps {
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

export function CountField({ value, hasError, onChange }: CountFieldProps) {
  const { t } = useTranslation('sighting');
  const count = Number.parseInt(value, 10) || 0;
  const error = hasError ? t('errors.count', { min, max }) : undefined;
  const addToCount = (step: number) => onChange(String(clamp(count + step, min, max)));
  return (
    <Labelled label={t('count.label')} error={error}>
      <View style={[fieldOutline({ active: true, error }), styles.stepper]}>
        <IconButton
          icon="minus"
          look="soft"
          size={36}
          label={t('count.decrease')}
          disabled={count <= min}
          onPress={() => addToCount(-1)}
        />
        <TextInput
          aria-label={t('count.label')}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="plus"
          look="soft"
          size={36}
          label={t('count.increase')}
          disabled={count >= max}
          onPress={() => addToCount(1)}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: 4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 18,
    color: colors.ink,
  },
});
