import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '../../domain/errors.js';
import { getHallRoute, parseHallLink } from '../../domain/portal/hallLink.js';
import { Button } from '../ui/Button';
import { ScanSheet } from '../ui/ScanSheet';

function openHallLink(text) {
  const chainId = parseHallLink(text);
  if (!chainId) throw new DomainError('NOT_A_HALL_LINK', `text ${JSON.stringify(text)} is not a hall's link`);
  router.push(getHallRoute(chainId));
}

/** For an app started without a link: scans a hall's QR code. */
export function MemberEntryButton() {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);

  return (
    <>
      <Button variant="link" icon="credit-card" label={t('portal.entry')} onPress={() => setIsScanning(true)} />
      {isScanning && (
        <ScanSheet
          title={t('portal.scanHall')}
          label={t('portal.hallLink')}
          onCode={openHallLink}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
