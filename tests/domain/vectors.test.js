import assert from 'node:assert/strict';
import fs from 'node:fs';
import { describe, test } from 'node:test';
import { DomainError } from '../../domain/errors.js';
import { allocateAmount, parseAmountInput } from '../../domain/money.js';
import { validatePayments } from '../../domain/sessions/payments.js';
import { calculateTableFee } from '../../domain/sessions/tableFee.js';
import { getBusinessDate } from '../../domain/time.js';

// The phone's engine has no reliable zone data, so the rules must hold without this.
delete Intl.DateTimeFormat;

for (const calculate of [allocateAmount, parseAmountInput, validatePayments, calculateTableFee, getBusinessDate]) {
  describe(calculate.name, () => {
    const vectors = JSON.parse(fs.readFileSync(new URL(`vectors/${calculate.name}.json`, import.meta.url), 'utf8'));
    for (const { title, input, expected, throws } of vectors) {
      test(title, () => {
        if (throws) assert.throws(() => calculate(input), DomainError);
        else assert.deepEqual(calculate(input), expected);
      });
    }
  });
}
