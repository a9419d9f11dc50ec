import { saveRevenueShares, saveTaxSettings } from './financeSettings.js';
import { applyInsight, dismissInsight, generateInsights } from './insightCommands.js';

export const commands = { generateInsights, applyInsight, dismissInsight, saveRevenueShares, saveTaxSettings };
