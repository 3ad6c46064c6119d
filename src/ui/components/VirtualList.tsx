import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const itemCount = useContext(ItemCountContext);
  return (
    <View
      {...props}
      onLayout={event => {
        if (index < itemCount.current) onLayout?.(event);
      }}
    />
  );
}

/**
 * A `FlashList` that ignores the late layout event of a removed item, for which version 2.3.3
 * throws. Use `FlashList` directly once a release fixes Shopify/flash-list#2291.
 */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const itemCount = useRef(0);
  useLayoutEffect(() => {
    itemCount.current = props.data?.length ?? 0;
  });
  return (
    <ItemCountContext value={itemCount}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </ItemCountContext>
  );
}
