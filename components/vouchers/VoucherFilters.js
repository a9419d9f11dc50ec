import { useState } from 'react';
import { VOUCHER_FILTERS } from '../../domain/vouchers/voucher.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { listPlatformOptions } from '../../lib/vouchers/voucherDisplay';
import { useStaff } from '../../providers/StaffContext';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { DateRangeSheet } from '../ui/DateRangeSheet';
import { FilterChip } from '../ui/FilterChip';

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
      <ChipRow>
        <FilterChip
          title={t('vouchers.status')}
          anyLabel={t('common.all')}
          options={statusOptions}
          value={filters.filter ?? null}
          onChange={(filter) => onChange({ filter: filter ?? undefined })}
        />
        <FilterChip
          title={t('vouchers.platform')}
          anyLabel={t('vouchers.allPlatforms')}

          options={listPlatformOptions(t)}
          value={filters.platform ?? null}
          onChange={(platform) => onChange({ platform: platform ?? undefined })}
        />
        {filters.startDate ? (
          <Chip
            isSelected
            label={formatDateRange(filters)}
            trailingIcon="x"
            onPress={() => onChange({ startDate: undefined, endDate: undefined })}
          />
        ) : (
          <Chip icon="calendar" label={t('common.date')} onPress={() => setIsChoosingDates(true)} />
        )}
        {stores.length > 1 && (
          <FilterChip
            title={t('common.store')}
            anyLabel={user.allStores && t('shell.allStores')}
            emptyLabel={t('shell.allStores')}
            options={storeOptions}
            value={filters.storeId ?? null}
            onChange={(storeId) => onChange({ storeId: storeId ?? undefined })}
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
