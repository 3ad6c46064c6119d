import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns a function to call before opening the screen that adds to `items`. The item that then
 * appears is passed to `onAdded`, so that the form can select it.
 */
export function useAddedItem(
  items: { id: string }[] | undefined,
  onAdded: (id: string) => void,
): () => void {
  const previousIds = useRef<string[] | undefined>(undefined);
  const reportAddedItem = useEffectEvent(() => {
    const knownIds = previousIds.current;
    previousIds.current = undefined;
    const addedItem = knownIds && items?.find(({ id }) => !knownIds.includes(id));
    if (addedItem) onAdded(addedItem.id);
  });
  useEffect(() => reportAddedItem(), [items]);

  return function expectAddedItem() {
    previousIds.current = items?.map(item => item.id);
  };
}
