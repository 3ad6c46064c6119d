import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useStylist } from '../../core/session/useStylist';
import { usePublicPostCount } from '../../features/posts/usePosts';
import {
  formatDisplayUrl,
  getPublicPageUrl,
  HAS_SHARED_LINK_KEY,
} from '../../features/shareLink/publicPageUrl';
import { QR_CARD_SIZE_PX, QrCard } from '../../features/shareLink/QrCard';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Row } from '../../ui/layout/Stacks';
import { useGutter } from '../../ui/layout/useGutter';
import { showToast } from '../../ui/overlays/toast';

const MAX_QR_CARD_WIDTH = 360;

export function ShareLinkScreen({ navigation }: ScreenProps<'ShareLink'>) {
  const { t } = useTranslation();
  const { clipboard, configuration, links, sharing, viewCapture } = useDevice();
  const session = useSession();
  const { handle } = useStylist();
  const contentWidth = useWindowDimensions().width - 2 * useGutter();
  const isPageEmpty = usePublicPostCount() === 0;
  const qrCardRef = useRef<View>(null);
  const url = getPublicPageUrl(configuration.serverUrl, handle);

  const openPage = useMutation({ mutationFn: () => links.openUrl(url) });
  const share = useMutation({
    mutationFn: (shareLink: () => Promise<void>) => shareLink(),
    onSuccess: () => session.write(writer => writer.setLocalValue(HAS_SHARED_LINK_KEY, true)),
  });

  async function copyLink(): Promise<void> {
    await clipboard.copyText(url);
    showToast(t('portfolio.shareLink.copied'));
  }

  async function shareQrCard(): Promise<void> {
    const uri = await viewCapture.capturePng(qrCardRef, QR_CARD_SIZE_PX);
    await sharing.shareFile({ uri, fileName: `${handle}-qr-code.png`, mimeType: 'image/png' });
  }

  return (
    <Screen
      header={
        <Header
          title={t('portfolio.shareLink.title')}
          action={
            <IconButton
              icon="open-in-new"
              label={t('portfolio.shareLink.openPage')}
              onPress={() => openPage.mutate()}
            />
          }
        />
      }
      footer={
        <Row align="stretch">
          <Button
            label={t('portfolio.shareLink.copy')}
            icon="content-copy"
            variant="secondary"
            isFlexible
            onPress={() => share.mutate(copyLink)}
          />
          <Button
            label={t('portfolio.shareLink.share')}
            icon="export-variant"
            isFlexible
            onPress={() => share.mutate(() => sharing.shareText(url))}
          />
        </Row>
      }
    >
      <OfflineBanner message={t('portfolio.shareLink.offline')} />
      {isPageEmpty && (
        <Banner
          tone="accent"
          icon="image-plus-outline"
          message={t('portfolio.shareLink.emptyPage')}
        />
      )}
      <Text variant="heading" selectable isCentered>
        {formatDisplayUrl(url)}
      </Text>
      <QrCard ref={qrCardRef} url={url} width={Math.min(contentWidth, MAX_QR_CARD_WIDTH)} />
      <Card variant="list">
        <ListRow
          title={t('portfolio.shareLink.shareQr')}
          subtitle={t('portfolio.shareLink.shareQrHint')}
          leading={<IconCircle icon="printer-outline" />}
          hasChevron
          onPress={() => share.mutate(shareQrCard)}
        />
        <ListRow
          title={t('portfolio.shareLink.editProfile')}
          subtitle={t('portfolio.shareLink.editProfileHint')}
          leading={<IconCircle icon="storefront-outline" />}
          hasChevron
          hasDivider={false}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      </Card>
    </Screen>
  );
}
