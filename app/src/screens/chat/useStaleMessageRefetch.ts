import { useEffect } from 'react';

import type { MessageHistory } from '../../api/messages';
import { useSocketEvent } from '../../api/socket';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { fetchMessagePage, markHistoryStale } from '../../store/messageSync';

/**
 * Refetches the stale pages of `history`, from the latest back to `firstVisibleSequence`.
 * A closed or disconnected app misses `message:removed`, and would keep showing the text.
 */
export function useStaleMessageRefetch(
  conversationId: string,
  { lastStaleSequence = 0 }: MessageHistory,
  firstVisibleSequence: number,
): void {
  const dispatch = useAppDispatch();
  const isRefetchDue = useIsOnline() && firstVisibleSequence <= lastStaleSequence;

  useSocketEvent('connect', () => dispatch(markHistoryStale(conversationId)));

  useEffect(() => {
    if (!isRefetchDue) return;
    void dispatch(fetchMessagePage({ conversationId, before: lastStaleSequence + 1 }));
  }, [conversationId, dispatch, isRefetchDue, lastStaleSequence]);
}
