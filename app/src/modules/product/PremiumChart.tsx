import type { Gender } from '@naranhi/core/lib/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { Text } from '../../components/Text';
import { formatAmount, formatWon } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import type { Person } from '../../lib/person';
import { amountTicks, layOutChart } from '../../lib/premiumChart';
import type { PremiumPoint } from '../../lib/premiumTable';
import { FONTS, space, useColors, useTextScale } from '../../lib/theme';

const PLOT_HEIGHT = 116;
const LABEL_SIZE = 11;
/** Larger labels would collide. The table below holds the same figures at any size. */
const MAX_LABEL_SCALE = 1.3;
/** The width of an axis label's average character, in ems. */
const CHARACTER_WIDTH = 0.68;

/** The two series differ in dash and fill as well as colour. */
function Series({
  gender,
  points,
}: {
  gender: Gender;
  points: { x: number; y: number }[];
}): ReactElement {
  const colors = useColors();
  const solid = gender === 'F';
  const stroke = solid ? colors.accent : colors.muted;
  const [first, second] = points;
  if (first && !second) {
    return (
      <Circle
        cx={first.x}
        cy={first.y}
        r={2.5}
        stroke={stroke}
        strokeWidth={1.5}
        fill={solid ? stroke : 'none'}
      />
    );
  }
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={stroke}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeDasharray={solid ? undefined : '4 3'}
    />
  );
}

export function ChartLegend({ genders }: { genders: readonly Gender[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {genders.map((gender) => (
        <View key={gender} style={styles.key}>
          <Svg width={12} height={8}>
            <Series gender={gender} points={[0, 11].map((x) => ({ x, y: 4 }))} />
          </Svg>
          <Text variant="caption" color="muted">
            {t(`terms.gender.${gender}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface PremiumChartProps {
  points: readonly PremiumPoint[];
  person: Person | null;
}

function Plot({
  points,
  person,
  width,
  fontSize,
}: PremiumChartProps & { width: number; fontSize: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const ticks = amountTicks(points);
  // 1만원 beside 15,000원 would read as two units.
  const formatTick = ticks.every((won) => won % 10_000 === 0) ? formatAmount : formatWon;
  const longestLabel = Math.max(...ticks.map((won) => formatTick(won, language).length));
  const axis = longestLabel * fontSize * CHARACTER_WIDTH + space.md;
  const area = {
    left: axis + space.sm,
    right: width - fontSize * 1.5,
    top: fontSize,
    bottom: fontSize + PLOT_HEIGHT,
  };
  const chart = layOutChart(points, area);
  const own = chart.runs
    .flatMap((run) => run.points)
    .find(({ age, gender }) => age === person?.age && gender === person.gender);
  const label = { fontSize, fontFamily: FONTS.regular, fill: colors.muted };

  return (
    <Svg width={width} height="100%">
      {chart.amountTicks.map(({ amountKrw, y }) => (
        <G key={amountKrw}>
          <Line x1={axis} x2={width} y1={y} y2={y} stroke={colors.line} />
          <SvgText x={0} y={y + fontSize / 3} {...label}>
            {amountKrw === 0 ? '0' : formatTick(amountKrw, language)}
          </SvgText>
        </G>
      ))}
      {chart.ageTicks.map(({ age, x }) => (
        <SvgText key={age} x={x} y={area.bottom + fontSize * 1.5} textAnchor="middle" {...label}>
          {t('product.ages.age', { age })}
        </SvgText>
      ))}
      {chart.runs.map((run, index) => (
        <Series key={index} {...run} />
      ))}
      {own && (
        <Circle
          cx={own.x}
          cy={own.y}
          r={5.5}
          fill={own.gender === 'F' ? colors.accent : colors.ink}
          stroke={colors.background}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

export function PremiumChart({ points, person }: PremiumChartProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const ages = points.map((point) => point.age);
  const fontSize = LABEL_SIZE * Math.min(useTextScale(), MAX_LABEL_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label={t('product.ages.chart', { from: Math.min(...ages), to: Math.max(...ages) })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.chart, { height: PLOT_HEIGHT + fontSize * 3 }]}
    >
      {width > 0 && <Plot points={points} person={person} width={width} fontSize={fontSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginVertical: space.xs },
  legend: { flexDirection: 'row', gap: space.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
