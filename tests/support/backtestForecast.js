import { mean, sum } from 'simple-statistics';
import { forecastDailyRevenue } from '../../domain/insights/forecastDailyRevenue.js';

const FIRST_ORIGIN_INDEX = 112;
const HORIZON_DAYS = 7;

/** Forecasts each week from all earlier days. Returns the WAPE and the share of open days inside the range. */
export function backtestForecast(dailyRevenues, forecast = forecastDailyRevenue) {
  const days = [];
  for (let origin = FIRST_ORIGIN_INDEX; origin + HORIZON_DAYS <= dailyRevenues.length; origin += HORIZON_DAYS) {
    const predictions = forecast({ dailyRevenues: dailyRevenues.slice(0, origin), horizonDays: HORIZON_DAYS });
    days.push(...predictions.map((prediction, offset) => ({ ...prediction, actual: dailyRevenues[origin + offset] })));
  }
  const openDays = days.filter(({ actual }) => actual > 0);
  return {
    wape:
      sum(openDays.map((day) => Math.abs(day.actual - day.predictedRevenue))) / sum(openDays.map((day) => day.actual)),
    coverage: mean(openDays.map((day) => Number(day.actual >= day.lowerBound && day.actual <= day.upperBound))),
  };
}
