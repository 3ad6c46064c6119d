import { StyleSheet } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { Avatar } from '../../ui/components/Avatar';
import { PostPhoto } from '../photos/PostPhoto';
import { useLogo } from './useLogo';

/** Shows the business's initials while it has no logo. */
export function BusinessLogo({ size }: { size?: number }) {
  const { businessName } = useStylist();
  const logo = useLogo();
  return (
    <Avatar name={businessName} size={size}>
      {logo && (
        <PostPhoto {...logo} size="thumbnail" fallback={null} style={StyleSheet.absoluteFill} />
      )}
    </Avatar>
  );
}
