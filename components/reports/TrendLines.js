import { memo } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { useFormat } from '../../hooks/useFormat';
import { CHART_DASH_PATTERN, CHART_FILL_OPACITY, chartSizes } from '../../lib/design/reports';
import { sizes, typography } from '../../lib/design/tokens';
import { formatAxisCents, getAxisScale, SECTION_COUNT } from '../../lib/reports/chartAxis';
import { useColors } from '../../providers/ThemeProvider';

// The library starts its entry animations on every mount and never cancels them. With `isAnimated` they drive mounted
// views, so React Native stops them on unmount; a duration of 0 removes the timeouts that it would leave pending.
const ANIMATION_PROPS = { isAnimated: true, animationDuration: 0, animateTogether: true };

/** The lines, rules and value axis of a trend. `pointSpacing` is the distance between two points. */
export const TrendLines = memo(function TrendLines({ points, width, height, pointSpacing }) {
  const { language } = useFormat();
  const colors = useColors();
  const values = points.map((point) => point.cents).filter((cents) => cents !== null);
  const previousValues = points.map((point) => point.previousCents).filter((cents) => cents !== null);
  const { minCents, stepCents } = getAxisScale([...values, ...previousValues]);
  const axisLabels = Array.from({ length: SECTION_COUNT + 1 }, (_, index) =>
    formatAxisCents(minCents + index * stepCents, language),
  );

  return (
    <LineChart
      // The entry animation fixes the drawn width.
      key={`${width}-${points.length}`}
      {...ANIMATION_PROPS}
      data={values.map((cents, index) => ({ value: cents - minCents, hideDataPoint: index < values.length - 1 }))}
      data2={previousValues.map((cents) => ({ value: cents - minCents }))}
      width={width}
      height={height}
      spacing={pointSpacing}
      initialSpacing={chartSizes.endPoint}
      endSpacing={0}
      overflowBottom={chartSizes.endPoint}
      disableScroll
      maxValue={stepCents * SECTION_COUNT}
      noOfSections={SECTION_COUNT}
      areaChart1
      color1={colors.accent}
      thickness1={chartSizes.line}
      startFillColor1={colors.accent}
      endFillColor1={colors.accent}
      startOpacity1={CHART_FILL_OPACITY}
      endOpacity1={0}
      dataPointsColor1={colors.accent}
      dataPointsRadius1={chartSizes.endPoint}
      color2={colors.muted}
      thickness2={chartSizes.comparisonLine}
      strokeDashArray2={CHART_DASH_PATTERN}
      hideDataPoints2
      rulesType="solid"
      rulesColor={colors.border}
      rulesThickness={sizes.border}
      xAxisColor={colors.border}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={chartSizes.axisLabelWidth}
      yAxisLabelTexts={axisLabels}
      yAxisTextStyle={{ ...typography.tab, color: colors.muted }}
    />
  );
});
