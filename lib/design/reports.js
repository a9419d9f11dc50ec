export const chartSizes = {
  height: 110,
  wideHeight: 200,
  axisLabelWidth: 40,
  dateLabelWidth: 64,
  line: 2.5,
  comparisonLine: 1.5,
  endPoint: 5,
  legendLine: 12,
};

export const CHART_DASH_PATTERN = [3, 4];
export const CHART_FILL_OPACITY = 0.3;
