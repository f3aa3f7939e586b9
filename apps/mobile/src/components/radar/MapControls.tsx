import type { LatLng } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_SIZE } from '@/components/log/AddSightingButton';
import { LocateButton } from '@/components/map/LocateButton';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, radius, shadows, space } from '@/theme';

interface MapControlsProps {
  /** The distance from the bottom of the screen to the bottom of the row. */
  bottom: number;
  isNationwide: boolean;
  onToggleNationwide: () => void;
  onLocate: (position: LatLng) => void;
}

/** The row of buttons at the bottom of the map. It leaves room on the right for the add button. */
export function MapControls({ bottom, isNationwide, onToggleNationwide, onLocate }: MapControlsProps) {
  const { t } = useTranslation('radar');
  return (
    <Row style={[styles.row, { bottom }]}>
      <LocateButton onLocate={onLocate} />
      <Touchable
        role="switch"
        aria-checked={isNationwide}
        label={t('nationwide')}
        onPress={onToggleNationwide}
        style={[styles.switch, isNationwide && styles.switchOn]}
      >
        <Icon name="globe" size={22} color={isNationwide ? 'ink' : 'azureText'} fill="card" />
        <Text type="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t('nationwide')}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.gutter,
    right: 2 * space.gutter + ADD_BUTTON_SIZE,
    pointerEvents: 'box-none',
  },
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 11,
    paddingRight: 15,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  switchOn: { backgroundColor: colors.sky },
});
