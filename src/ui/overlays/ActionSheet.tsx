import { useRef } from 'react';
import { View } from 'react-native';
import type { IconName } from '../components/Icon';
import { IconCircle } from '../components/IconCircle';
import { ListRow } from '../components/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet has closed, so it can open a dialog, picker or share sheet. */
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  actions: readonly SheetAction[];
}

export function ActionSheet({ title, isVisible, onClose, actions }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onClosed={runChosenAction}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            leading={
              <IconCircle icon={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />
            }
            hasDivider={index < actions.length - 1}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
