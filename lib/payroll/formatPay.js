export function formatPayRate({ t, formatMoney }, { basis, amount }) {
  return t(`payroll.payRate.${basis}`, { amount: formatMoney(amount) });
}

function formatRuleRate({ formatMoney, formatPercent }, { basis, rate }) {
  return basis === 'service_hours' ? formatMoney(rate) : formatPercent(rate);
}

export function formatCommissionRule(format, rule) {
  if (!rule) return format.t('payroll.noCommission');
  return format.t(`payroll.rule.${rule.basis}`, { rate: formatRuleRate(format, rule) });
}

/** How a line's commission follows from its `services`, as in "12 h 30 min × ¥40.00". */
export function formatCommissionFormula(format, { rule, billedMinutes, serviceRevenue }) {
  const { t, formatMinutes, formatMoney } = format;
  if (!rule) return t('payroll.noCommission');
  return t(`payroll.formula.${rule.basis}`, {
    rate: formatRuleRate(format, rule),
    duration: formatMinutes(billedMinutes),
    revenue: formatMoney(serviceRevenue),
  });
}

/** How a base or unpaid-leave item follows from its rate, as in "¥6,200.00 × 15 / 31 days". */
export function formatItemFormula({ t, formatMoney, formatMinutes }, { kind, rate, dayCount, monthDayCount, minutes }) {
  return t(`payroll.formula.${kind}`, {
    rate: formatMoney(rate),
    dayCount,
    monthDayCount,
    duration: formatMinutes(minutes ?? 0),
  });
}
