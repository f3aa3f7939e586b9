import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Icon, Row, Text } from '@/components/ui';
import { colors, radius } from '@/theme';

const DIAGRAM_SIZE = 60;

/** The four grid cells of the privacy zone, with the home between them. */
function ZoneDiagram() {
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width={DIAGRAM_SIZE} height={DIAGRAM_SIZE} style={StyleSheet.absoluteFill}>
        <Path d="M30 0V60M0 30H60" stroke={colors.skyText} strokeDasharray="3 3" />
      </Svg>
      <View style={styles.home}>
        <Icon name="home" size={20} fill="amber" />
      </View>
    </View>
  );
}

export function PrivacyZoneCard() {
  const { t } = useTranslation('me');
  return (
    <Card fill="mist" style={styles.card}>
      <Row gap={14}>
        <ZoneDiagram />
        <Text type="strong" style={styles.title}>
          {t('home.zoneTitle')}
        </Text>
      </Row>
      <Text type="secondary">{t('home.zoneText')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  title: { flex: 1 },
  diagram: {
    width: DIAGRAM_SIZE,
    height: DIAGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.sky,
  },
  home: { padding: 4, borderRadius: radius.pill, backgroundColor: colors.card },
});
