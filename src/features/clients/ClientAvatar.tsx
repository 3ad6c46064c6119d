import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/components/Avatar';
import { PostPhoto } from '../photos/PostPhoto';
import type { ClientSummary } from './clientSummary';

interface ClientAvatarProps {
  client: Pick<ClientSummary, 'name' | 'photoId' | 'photoUrl'>;
  size?: number;
}

/** The client's latest after photo, or their initials when it is not on this device. */
export function ClientAvatar({ client: { name, photoId, photoUrl }, size }: ClientAvatarProps) {
  return (
    <Avatar name={name} size={size}>
      {photoId || photoUrl ? (
        <PostPhoto
          photoId={photoId}
          url={photoUrl}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
          fallback={<Avatar name={name} size={size} />}
        />
      ) : null}
    </Avatar>
  );
}
