import { countRecords } from '../../core/database/readRecords';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { usePagedQuery } from '../../core/query/usePagedQuery';
import { listPosts, listPostTags, listPublicPosts } from './posts.repository';

export function usePosts(tag: string | null = null) {
  return usePagedQuery({
    queryKey: ['posts', tag],
    tables: ['post'],
    readPage: (database, page) => listPosts(database, tag, page),
  });
}

export function usePublicPosts() {
  return useLocalQuery({ queryKey: ['publicPosts'], tables: ['post'], read: listPublicPosts });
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
