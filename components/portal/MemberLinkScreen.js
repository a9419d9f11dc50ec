import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { buildHallLink, getHallRoute } from '../../domain/portal/hallLink.js';
import { useChainId } from '../../hooks/useChainId';
import { sizes } from '../../lib/design/tokens';
import { renderHallPoster } from '../../lib/portal/renderHallPoster';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { PortalBenefits } from './PortalBenefits';
import { QrCode } from './QrCode';

export function MemberLinkScreen() {
  const { t } = useTranslation();
  const { chain } = useStaff();
  const { webUrl, documentService } = useServices();
  const chainId = useChainId();
  const header = (
    <ScreenHeader title={t('promotions.destinations.memberLink.title')} subtitle={t('portal.link.hint')}>
      <IconButton icon="credit-card" label={t('portal.link.open')} onPress={() => router.push(getHallRoute(chainId))} />
    </ScreenHeader>
  );
  if (!webUrl) {
    return (
      <Screen header={header}>
        <EmptyState icon="globe" tone="warning" title={t('portal.link.noUrl')} message={t('portal.link.noUrlHint')} />
      </Screen>
    );
  }

  const link = buildHallLink(webUrl, chainId);
  const buildPoster = () => ({ title: chain.name, html: renderHallPoster({ t }, { hallName: chain.name, link }) });
  const footer = (
    <>
      <Button
        flex={1}
        variant="secondary"
        icon="share"
        label={t('common.share')}
        onPress={() => documentService.shareHtml(buildPoster())}
      />
      <Button
        flex={1}
        icon="printer"
        label={t('portal.link.print')}
        onPress={() => documentService.printHtml(buildPoster())}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} maxWidth={sizes.formWidth}>
      <Card isSubtle gap="sm">
        <Text variant="title" align="center">
          {chain.name}
        </Text>
        <QrCode text={link} label={t('portal.link.qrCode')} />
        <Text variant="meta" color="muted" align="center" selectable>
          {link}
        </Text>
      </Card>
      <SectionHeader title={t('portal.link.benefits')} />
      <PortalBenefits />
    </Screen>
  );
}
