import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCorrectable } from '../../domain/attendance/requestRules.js';
import { usePairingRequest } from '../../hooks/attendance/usePairingRequest';
import { useClockValue } from '../../hooks/useNow';
import { Banner } from '../ui/Banner';
import { MissingPunchSheet } from './MissingPunchSheet';

/** For the user's latest `punch`, a clock-in that was never followed by a clock-out. */
export function MissedClockOutBanner({ punch }) {
  const { t } = useTranslation();
  const { userId, storeId, at } = punch;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const canCorrect = useClockValue((now) => isCorrectable(at, now));
  const request = usePairingRequest({ userId, storeId, punch });

  function getBannerProps() {
    if (request) return { icon: 'send', message: t('attendance.clockOutRequested') };
    if (!canCorrect) return { tone: 'warning', message: t('attendance.clockOutTooOld') };
    return {
      tone: 'warning',
      message: t('attendance.forgotClockOut'),
      actionLabel: t('attendance.addTime'),
      onPress: () => setIsCorrecting(true),
    };
  }

  return (
    <>
      <Banner {...getBannerProps()} />
      {isCorrecting && <MissingPunchSheet storeId={storeId} punch={punch} onClose={() => setIsCorrecting(false)} />}
    </>
  );
}
