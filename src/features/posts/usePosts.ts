import { countRecords } from '../../core/database/readRecords';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { usePagedQuery } from '../../core/query/usePagedQuery';
import { countPublicPosts, listPosts, listPostTags } from './posts.repository';

export function usePosts(tag: string | null = null) {
  return usePagedQuery({
    queryKey: ['posts', tag],
    tables: ['post'],
    readPage: (database, page) => listPosts(database, tag, page),
  });
}

export function usePublicPostCount() {
  return useLocalQuery({ queryKey: ['publicPostCount'], tables: ['post'], read: countPublicPosts });
}

export function usePostTags() {
  return useLocalQuery({ queryKey: ['postTags'], tables: ['post'], read: listPostTags });
}

export function usePostCount() {
  return useLocalQuery({
    queryKey: ['postCount'],
    tables: ['post'],
    read: database => countRecords(database, 'post'),
  });
}
