import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { useGutter } from '../../ui/layout/useGutter';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface PdfPreviewScreenProps {
  title: string;
  uri: string;
  fileName: string;
  /** Shown above the pages. */
  warning?: string;
}

export function PdfPreviewScreen({ title, uri, fileName, warning }: PdfPreviewScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gutter = useGutter();
  const { components, sharing } = useDevice();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const share = useMutation({
    mutationFn: () => sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' }),
  });

  return (
    <Screen
      isScrollable={hasViewerFailed}
      header={<Header title={title} />}
      footer={
        <Button
          label={t('money.pdfPreview.share')}
          icon="export-variant"
          isDisabled={share.isPending}
          onPress={share.mutate}
        />
      }
    >
      {hasViewerFailed ? (
        <EmptyState
          icon="file-eye-outline"
          title={t('money.pdfPreview.errorTitle')}
          message={t('money.pdfPreview.errorMessage')}
        />
      ) : (
        <>
          {warning ? (
            <View style={{ paddingHorizontal: gutter, paddingBottom: spacing.md }}>
              <Banner tone="warning" icon="image-off-outline" message={warning} />
            </View>
          ) : null}
          <components.PdfView
            uri={uri}
            style={styles.viewer}
            onError={() => setHasViewerFailed(true)}
          />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.surface },
}));
