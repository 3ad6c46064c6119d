import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { EmptyState } from '../../ui/components/EmptyState';
import { createStyles } from '../../ui/theme';

/** Fills its parent, which must not scroll. */
export function PdfPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useDevice().components;
  const [failedUri, setFailedUri] = useState<string>();

  if (failedUri === uri) {
    return (
      <EmptyState
        icon="file-eye-outline"
        title={t('money.pdfPreview.errorTitle')}
        message={t('money.pdfPreview.errorMessage')}
      />
    );
  }
  return <PdfView uri={uri} style={styles.viewer} onError={() => setFailedUri(uri)} />;
}

const useStyles = createStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.surface },
}));
