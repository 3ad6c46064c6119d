import { useTranslation } from 'react-i18next';
import { PdfPreviewScreen } from '../../features/documents/PdfPreviewScreen';
import type { ScreenProps } from '../../navigation/routes/root.routes';

export function StatementPreviewScreen({ route }: ScreenProps<'StatementPreview'>) {
  const { t } = useTranslation();
  return <PdfPreviewScreen title={t('money.statement.previewTitle')} {...route.params} />;
}
