import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useStylist } from '../../core/session/useStylist';
import { Avatar } from '../../ui/components/Avatar';
import { loadLogoFile } from './loadLogoFile';

/** `BusinessLogo` for a view that is captured: Android cannot capture hardware bitmaps. */
export function CapturableLogo({ size }: { size: number }) {
  const session = useSession();
  const device = useDevice();
  const { businessName } = useStylist();
  const { data: uri } = useQuery({
    queryKey: ['logoFile'],
    queryFn: () => loadLogoFile(session, device),
    meta: { tables: ['stylist', 'localValue'] },
  });
  return (
    <Avatar name={businessName} size={size}>
      {uri ? <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} /> : null}
    </Avatar>
  );
}
