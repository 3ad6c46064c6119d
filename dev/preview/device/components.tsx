import { useEffect, useEffectEvent, useState } from 'react';
import { Image as NativeImage, View } from 'react-native';
import type {
  DateTimePickerProps,
  DeviceComponents,
  DeviceImageProps,
  PdfViewProps,
} from '../../../src/core/device/components.types';
import { Button } from '../../../src/ui/components/Button';
import { Sheet } from '../../../src/ui/overlays/Sheet';
import { fetchBlob } from './blobStore';

const objectUrlsByUri = new Map<string, string>();

/** A browser's image element cannot send headers, so an authenticated image is fetched first. */
function Image({ source: { uri, headers }, onError, ...props }: DeviceImageProps) {
  const [, setLoadedUri] = useState<string>();
  const resolvedUri = headers ? objectUrlsByUri.get(uri) : uri;
  const loadImage = useEffectEvent(() =>
    fetchBlob(uri, { headers }).then(blob => {
      objectUrlsByUri.set(uri, URL.createObjectURL(blob));
      setLoadedUri(uri);
    }, onError),
  );
  useEffect(() => {
    if (!resolvedUri) void loadImage();
  }, [uri, resolvedUri]);

  if (!resolvedUri) return <View style={props.style} />;
  return (
    <NativeImage {...props} source={{ uri: resolvedUri }} resizeMode="cover" onError={onError} />
  );
}

function DateTimePicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [draft, setDraft] = useState(value);
  return (
    <Sheet title={title} isVisible onClose={onCancel}>
      <input
        type={mode}
        aria-label="Picked value"
        value={draft}
        onChange={event => setDraft(event.target.value)}
        style={{
          padding: 14,
          border: '1px solid #ccc',
          borderRadius: 12,
          font: '18px Inter-Regular',
        }}
      />
      <Button label="Done" isDisabled={!draft} onPress={() => onConfirm(draft)} />
    </Sheet>
  );
}

function PdfView({ uri, style }: PdfViewProps) {
  return (
    <View style={style}>
      <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
    </View>
  );
}

export const previewComponents: DeviceComponents = { Image, DateTimePicker, PdfView };
