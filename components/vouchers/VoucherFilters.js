import { useState } from 'react';
import { VOUCHER_FILTERS } from '../../domain/vouchers/voucher.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { listPlatformOptions } from '../../lib/vouchers/voucherDisplay';
import { useStaff } from '../../providers/StaffContext';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { DateRangeSheet } from '../ui/DateRangeSheet';
import { OptionSheet } from '../ui/OptionSheet';

function FilterChip({ title, options, value, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value).label}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `filters` is the input of `listVouchers`; `onChange` receives the fields that change. */
export function VoucherFilters({ filters, onChange }) {
  const { t, formatDateRange } = useFormat();
  const { user, stores } = useStaff();
  const today = useToday();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const statusOptions = Object.keys(VOUCHER_FILTERS).map((value) => ({ value, label: t(`vouchers.stages.${value}`) }));
  const storeOptions = stores.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <ChipRow
        options={[{ label: t('common.all') }, ...statusOptions]}
        value={filters.filter}
        onChange={(filter) => onChange({ filter })}
      />
      <ChipRow>
        <FilterChip
          title={t('vouchers.platform')}
          options={[{ label: t('vouchers.allPlatforms') }, ...listPlatformOptions(t)]}
          value={filters.platform}
          onSelect={(platform) => onChange({ platform })}
        />
        {filters.startDate ? (
          <Chip
            isSelected
            label={formatDateRange(filters)}
            trailingIcon="x"
            onPress={() => onChange({ startDate: undefined, endDate: undefined })}
          />
        ) : (
          <Chip icon="calendar" label={t('vouchers.anyDate')} onPress={() => setIsChoosingDates(true)} />
        )}
        {stores.length > 1 && (
          <FilterChip
            title={t('common.store')}
            options={user.allStores ? [{ label: t('shell.allStores') }, ...storeOptions] : storeOptions}
            value={filters.storeId}
            onSelect={(storeId) => onChange({ storeId })}
          />
        )}
      </ChipRow>
      {isChoosingDates && (
        <DateRangeSheet
          range={{ startDate: today, endDate: today }}
          maxDate={today}
          onSelect={onChange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
