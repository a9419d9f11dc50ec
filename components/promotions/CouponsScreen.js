import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryCoupons, queryOpenCoupons } from '../../domain/queries/promotions.js';
import { useToday } from '../../hooks/useNow';
import { usePagedCollection } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { openCouponEditor } from '../../lib/promotions/destinations';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CouponRow } from './CouponRow';

const QUERY_BY_FILTER = {
  open: (date) => queryOpenCoupons({ date }),
  used: () => queryCoupons({ used: true }),
  all: () => queryCoupons({}),
};

export function CouponsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState('open');
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('promotions.coupons.title')} subtitle={t('promotions.coupons.hint')} />}
      footer={
        <Button flex={1} icon="plus" label={t('promotions.coupons.add')} onPress={() => router.push('/coupons/edit')} />
      }
    >
      <ChipRow
        options={Object.keys(QUERY_BY_FILTER).map((value) => ({
          value,
          label: t(`promotions.coupons.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <ResourceList
        resource={usePagedCollection(QUERY_BY_FILTER[filter](today))}
        empty={{ icon: 'tag', title: t('promotions.coupons.empty'), message: t('promotions.coupons.emptyHint') }}
        renderItem={(coupon) => (
          <CouponRow coupon={coupon} date={today} showsHolder onPress={() => openCouponEditor(coupon)} />
        )}
      />
    </Screen>
  );
}
