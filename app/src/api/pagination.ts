import type { EndpointBuilder, InfiniteData } from '@reduxjs/toolkit/query';

import type { BaseQuery } from './baseApi';
import type { Tag } from './tags';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Pages<Item> = InfiniteData<Page<Item>, string | null>;

interface PagedQueryOptions<Argument> {
  buildRequest: (argument: Argument) => { url: string; params?: object };
  providesTags: Tag[] | ((result: unknown, error: unknown, argument: Argument) => Tag[]);
}

/** Defines an endless list over a route with cursor pagination, which the generator cannot do. */
export function definePagedQuery<Item, Argument = void>(
  builder: EndpointBuilder<BaseQuery, Tag, 'api'>,
  { buildRequest, providesTags }: PagedQueryOptions<Argument>,
) {
  return builder.infiniteQuery<Page<Item>, Argument, string | null>({
    query: ({ queryArg, pageParam }) => {
      const { url, params } = buildRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    providesTags,
  });
}

export function isPages(data: unknown): data is Pages<{ id?: string }> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function getPageItems<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
