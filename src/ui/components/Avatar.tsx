import { getInitials } from '@foilio/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../theme';
import { radii } from '../tokens';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** A picture that covers the initials. */
  children?: ReactNode;
}

export function Avatar({ name, size = 44, children }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="title"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {children ? <View style={StyleSheet.absoluteFill}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
}));
