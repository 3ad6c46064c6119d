import { Icon } from '../../ui/components/Icon';
import { VirtualList } from '../../ui/components/VirtualList';
import { Sheet } from '../../ui/overlays/Sheet';
import { PostRow } from './PostRow';
import { usePosts } from './usePosts';

interface PostPickerSheetProps {
  title: string;
  isVisible: boolean;
  selectedPostId: string;
  onSelect: (postId: string) => void;
  onClose: () => void;
}

export function PostPickerSheet({ selectedPostId, onSelect, ...sheetProps }: PostPickerSheetProps) {
  const { items: posts, loadMore } = usePosts();

  function selectPost(postId: string): void {
    sheetProps.onClose();
    onSelect(postId);
  }

  return (
    <Sheet {...sheetProps} isFullHeight>
      <VirtualList
        data={posts}
        keyExtractor={post => post.id}
        onEndReached={loadMore}
        renderItem={({ item: post }) => (
          <PostRow
            post={post}
            subtitle={post.tags.join(' · ')}
            trailing={post.id === selectedPostId && <Icon name="check" color="accentText" />}
            onPress={() => selectPost(post.id)}
          />
        )}
      />
    </Sheet>
  );
}
