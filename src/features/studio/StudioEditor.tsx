import type { Post } from '@foilio/domain/entities/post';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useStylist } from '../../core/session/useStylist';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { useGutter } from '../../ui/layout/useGutter';
import { spacing } from '../../ui/tokens';
import { useIsPro } from '../plan/useIsPro';
import { isCaptionTitle } from '../posts/isCaptionTitle';
import { PostPickerSheet } from '../posts/PostPickerSheet';
import { CardFilesFallback } from './CardFilesFallback';
import { CARD_HEIGHTS_PX, EXPORT_WIDTH_PX } from './cardFormats';
import { PendingImageContext } from './CardImage';
import { CARD_LAYOUTS, type CardLayout } from './cardLayouts';
import { CardOptionChips, type CardOptions } from './CardOptionChips';
import { CardPreview } from './CardPreview';
import { LayoutPicker } from './LayoutPicker';
import { useCardFiles } from './useCardFiles';

/** The header, the options and the footer. */
const CONTROLS_HEIGHT = 400;
const DEFAULT_OPTIONS: CardOptions = { format: 'post', showsLogo: true, showsHandle: true };

interface StudioEditorProps {
  post: Post;
  onSelectPost: (postId: string) => void;
}

export function StudioEditor({ post, onSelectPost }: StudioEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing, viewCapture } = useDevice();
  const { handle } = useStylist();
  const isPro = useIsPro();
  const cardFiles = useCardFiles(post);
  const cardRef = useRef<View>(null);
  const [layout, setLayout] = useState<CardLayout>(CARD_LAYOUTS[0]);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingImageCount, changePendingCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const { width, height } = useWindowDimensions();
  const bounds = {
    width: width - 2 * useGutter(),
    height: Math.max(height / 2, height - CONTROLS_HEIGHT),
  };

  const share = useMutation({
    async mutationFn() {
      const size = { width: EXPORT_WIDTH_PX, height: CARD_HEIGHTS_PX[options.format] };
      const uri = await viewCapture.capturePng(cardRef, size);
      const fileName = `${handle}-${options.format}.png`;
      await sharing.shareFile({ uri, fileName, mimeType: 'image/png' });
    },
  });

  const footer =
    layout.requiresPro && !isPro ? (
      <Button
        label={t('portfolio.unlockWithPro')}
        icon="lock-open-variant-outline"
        onPress={() => navigation.navigate('Upsell', { reason: 'studio' })}
      />
    ) : (
      <Button
        label={t('portfolio.studio.share')}
        icon="export-variant"
        isDisabled={!cardFiles.data || pendingImageCount > 0}
        isLoading={share.isPending}
        onPress={() => share.mutate()}
      />
    );
  const pickerButton = (
    <IconButton
      icon="image-multiple-outline"
      label={t('portfolio.studio.choosePost')}
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Screen
      header={<Header title={t('portfolio.studio.title')} action={pickerButton} />}
      footer={footer}
    >
      {!post.isPublic && (
        <Banner tone="neutral" icon="lock-outline" message={t('portfolio.studio.privatePost')} />
      )}
      <View style={[styles.previewArea, { minHeight: bounds.height }]}>
        {cardFiles.data ? (
          <PendingImageContext value={changePendingCount}>
            <CardPreview
              ref={cardRef}
              layout={layout}
              content={{
                ...cardFiles.data,
                ...options,
                headline: isCaptionTitle(post.caption) ? post.caption : '',
              }}
              bounds={bounds}
            />
          </PendingImageContext>
        ) : (
          <CardFilesFallback query={cardFiles} />
        )}
      </View>
      <Column gap="xs" style={styles.controls}>
        <LayoutPicker value={layout} onChange={setLayout} />
        <CardOptionChips options={options} onChange={setOptions} />
        {cardFiles.data?.beforeUri === null && (
          <Text variant="caption" color="textMuted">
            {t('portfolio.studio.afterOnly')}
          </Text>
        )}
      </Column>
      <PostPickerSheet
        title={t('portfolio.studio.choosePost')}
        isVisible={isPickerOpen}
        selectedPostId={post.id}
        onSelect={onSelectPost}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewArea: { alignItems: 'center', justifyContent: 'center' },
  controls: { marginTop: -spacing.sm },
});
