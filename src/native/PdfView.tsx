import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../core/device/components.types';

const FIT_WIDTH = 0;

export function PdfView({ uri, style, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
    />
  );
}
