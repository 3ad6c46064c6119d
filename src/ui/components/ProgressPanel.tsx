import { ActivityIndicator } from 'react-native';
import { useColor } from '../theme';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

interface ProgressPanelProps {
  icon: IconName;
  sideIcons: readonly [IconName, IconName];
  title: string;
  message: string;
  /** From 0 to 1, or null while the amount of work is unknown. */
  progress: number | null;
}

/** Fills a screen during long work. */
export function ProgressPanel({ progress, ...content }: ProgressPanelProps) {
  const accentColor = useColor('accent');
  return (
    <EmptyState {...content}>
      {progress === null ? (
        <ActivityIndicator aria-label={content.title} color={accentColor} />
      ) : (
        <ProgressBar progress={progress} label={content.title} />
      )}
    </EmptyState>
  );
}
