import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { Row } from '../../ui/layout/Stacks';
import { renderPdfDocument } from '../documents/pdfDocument';
import type { AnnualStatement } from './statement.repository';
import { buildStatementCsv } from './statementCsv';
import { buildStatementPdf, getStatementFileName } from './statementPdf';

export function StatementExportButtons({ statement }: { statement: AnnualStatement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files, sharing, pdfRenderer } = useDevice();
  const stylist = useStylist();
  const today = useToday();

  const csvMutation = useMutation({
    async mutationFn() {
      const fileName = `${getStatementFileName(statement, stylist)}.csv`;
      const uri = await files.writeCacheFile(fileName, buildStatementCsv(statement, stylist));
      await sharing.shareFile({ uri, fileName, mimeType: 'text/csv' });
    },
  });
  const pdfMutation = useMutation({
    async mutationFn() {
      const pdfDocument = buildStatementPdf(statement, stylist, today);
      const uri = await renderPdfDocument(pdfRenderer, pdfDocument);
      return { uri, fileName: `${pdfDocument.fileName}.pdf` };
    },
  });

  function previewPdf(): void {
    pdfMutation.mutate(undefined, {
      onSuccess: file => navigation.navigate('StatementPreview', file),
    });
  }

  return (
    <Row align="stretch">
      <Button
        label={t('money.statement.shareCsv')}
        variant="secondary"
        isFlexible
        isDisabled={csvMutation.isPending}
        onPress={csvMutation.mutate}
      />
      <Button
        label={t('money.statement.previewPdf')}
        isFlexible
        isLoading={pdfMutation.isPending}
        onPress={previewPdf}
      />
    </Row>
  );
}
