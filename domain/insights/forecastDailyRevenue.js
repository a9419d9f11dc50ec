import { quantile, sum } from 'simple-statistics';
import { DomainError } from '../errors.js';

export const MIN_HISTORY_DAYS = 28;

const WEEK_DAYS = 7;
// Averaging over a ladder of memories, from a week to a quarter, leaves no smoothing constant to fit to a venue.
const LEVEL_HALF_LIVES_DAYS = [7, 14, 28, 56, 112];
const WEEKDAY_HALF_LIFE_DAYS = 26 * WEEK_DAYS;
const ERROR_WINDOW_DAYS = 52 * WEEK_DAYS;
const SCORED_WEEK_COUNT = 4;
const CLOSED_WEEK_COUNT = 3;
const RANGE_PROBABILITIES = [0.1, 0.9];

/** Mean of `points` (`{ dayIndex, value }`), each weighted by half per `halfLifeDays` before `originIndex`. */
function calculateDecayedMean(points, originIndex, halfLifeDays) {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { dayIndex, value } of points) {
    const weight = 2 ** ((dayIndex - originIndex) / halfLifeDays);
    weightedSum += weight * value;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Squared errors of predicting each of the last weeks by the decayed mean of the days before it. */
function listRecentSquaredErrors(points, originIndex, halfLifeDays) {
  return Array.from({ length: SCORED_WEEK_COUNT }, (_, index) => originIndex - (index + 1) * WEEK_DAYS).flatMap(
    (weekStart) => {
      const earlierPoints = points.filter(({ dayIndex }) => dayIndex < weekStart);
      if (earlierPoints.length === 0) return [];
      const level = calculateDecayedMean(earlierPoints, weekStart, halfLifeDays);
      return points
        .filter(({ dayIndex }) => dayIndex >= weekStart && dayIndex < weekStart + WEEK_DAYS)
        .map(({ value }) => (value - level) ** 2);
    },
  );
}

/** Weights each memory by the likelihood of its recent errors, so the short ones take over after a lasting change. */
function estimateLevel(points, originIndex) {
  const errorLists = LEVEL_HALF_LIVES_DAYS.map((halfLifeDays) =>
    listRecentSquaredErrors(points, originIndex, halfLifeDays),
  );
  const errorSums = errorLists.map((errors) => sum(errors) + Number.EPSILON);
  const weights = errorSums.map((errorSum) => (Math.min(...errorSums) / errorSum) ** (errorLists[0].length / 2));
  const levels = LEVEL_HALF_LIVES_DAYS.map((halfLifeDays) => calculateDecayedMean(points, originIndex, halfLifeDays));
  return sum(levels.map((level, index) => level * weights[index])) / sum(weights);
}

/**
 * Fits level × weekday to the open days before `originIndex` and returns a function from a day index to its revenue.
 * Square roots keep one exceptional night from dragging the estimate.
 */
function fitModel(openDays, originIndex) {
  const history = openDays.filter(
    ({ dayIndex }) => dayIndex < originIndex && dayIndex >= originIndex - 2 * ERROR_WINDOW_DAYS,
  );
  const weekdayMeans = Array.from({ length: WEEK_DAYS }, (_, weekday) =>
    calculateDecayedMean(
      history.filter(({ dayIndex }) => dayIndex % WEEK_DAYS === weekday),
      originIndex,
      WEEKDAY_HALF_LIFE_DAYS,
    ),
  );
  const relativeDays = history.map(({ dayIndex, value }) => ({
    dayIndex,
    value: value / weekdayMeans[dayIndex % WEEK_DAYS],
  }));
  const level = estimateLevel(relativeDays, originIndex);
  return (dayIndex) => (level * weekdayMeans[dayIndex % WEEK_DAYS]) ** 2 || 0;
}

/** Actual ÷ predicted revenue for each open day of the past year, predicted from the weeks before its own. */
function listPastErrorRatios(dailyRevenues, openDays) {
  const ratios = [];
  const earliestOrigin = Math.max(2 * WEEK_DAYS, dailyRevenues.length - ERROR_WINDOW_DAYS);
  for (let originIndex = dailyRevenues.length - WEEK_DAYS; originIndex >= earliestOrigin; originIndex -= WEEK_DAYS) {
    const predictRevenue = fitModel(openDays, originIndex);
    for (let dayIndex = originIndex; dayIndex < originIndex + WEEK_DAYS; dayIndex += 1) {
      if (dailyRevenues[dayIndex] > 0 && predictRevenue(dayIndex) > 0)
        ratios.push(dailyRevenues[dayIndex] / predictRevenue(dayIndex));
    }
  }
  return ratios;
}

function isRegularlyClosed(dailyRevenues, dayIndex) {
  const sameWeekdays = dailyRevenues.filter((_, index) => index % WEEK_DAYS === dayIndex % WEEK_DAYS);
  return sameWeekdays.slice(-CLOSED_WEEK_COUNT).every((revenue) => revenue <= 0);
}

/**
 * Forecasts the days after `dailyRevenues` (consecutive days, 0 when closed) with an 80% range taken from the model's
 * own past errors. Throws NOT_ENOUGH_HISTORY with fewer than MIN_HISTORY_DAYS days.
 */
export function forecastDailyRevenue({ dailyRevenues, horizonDays }) {
  if (dailyRevenues.length < MIN_HISTORY_DAYS) {
    throw new DomainError(
      'NOT_ENOUGH_HISTORY',
      `dailyRevenues has ${dailyRevenues.length} days; ${MIN_HISTORY_DAYS} are required`,
      { count: MIN_HISTORY_DAYS },
    );
  }
  const openDays = dailyRevenues.flatMap((revenue, dayIndex) =>
    revenue > 0 ? [{ dayIndex, value: Math.sqrt(revenue) }] : [],
  );
  const predictRevenue = fitModel(openDays, dailyRevenues.length);
  const errorRatios = listPastErrorRatios(dailyRevenues, openDays);
  const [lowerRatio, upperRatio] = errorRatios.length > 0 ? quantile(errorRatios, RANGE_PROBABILITIES) : [1, 1];

  return Array.from({ length: horizonDays }, (_, offset) => {
    const dayIndex = dailyRevenues.length + offset;
    const predictedRevenue = isRegularlyClosed(dailyRevenues, dayIndex) ? 0 : predictRevenue(dayIndex);
    return {
      predictedRevenue,
      lowerBound: predictedRevenue * Math.min(lowerRatio, 1),
      upperBound: predictedRevenue * Math.max(upperRatio, 1),
    };
  });
}
