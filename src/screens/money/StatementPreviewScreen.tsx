import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { PdfPreview } from '../../features/documents/PdfPreview';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

export function StatementPreviewScreen({ route }: ScreenProps<'StatementPreview'>) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { mutate: sharePdf, isPending } = useMutation({
    mutationFn: () => sharing.shareFile({ ...route.params, mimeType: 'application/pdf' }),
  });
  return (
    <Screen
      header={<Header title={t('money.statement.previewTitle')} />}
      isScrollable={false}
      footer={
        <Button
          label={t('money.statement.sharePdf')}
          icon="export-variant"
          isDisabled={isPending}
          onPress={sharePdf}
        />
      }
    >
      <PdfPreview uri={route.params.uri} />
    </Screen>
  );
}
