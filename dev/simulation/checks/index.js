import { billChecks } from './checkBills.js';
import { commandChecks } from './checkCommands.js';
import { memberChecks } from './checkMembers.js';
import { stockChecks } from './checkStock.js';
import { summaryChecks } from './checkSummaries.js';
import { tableChecks } from './checkTables.js';

const CHECKS = [...commandChecks, ...billChecks, ...memberChecks, ...stockChecks, ...summaryChecks, ...tableChecks];

/** One sentence for each difference between the final `state` and what `journal` says it must be. */
export function listViolations({ journal, state, topupOffer }) {
  const violations = [...journal.violations];
  function expectEqual(subject, value, expectedValue) {
    if (value !== expectedValue) violations.push(`${subject}: ${value}, expected ${expectedValue}`);
  }
  for (const runCheck of CHECKS) runCheck({ journal, state, topupOffer, expectEqual });
  return violations;
}
