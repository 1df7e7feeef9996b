import { conversationsApi } from '../api/conversations';
import { useSocketEvent } from '../api/socket';
import { useAppDispatch } from './hooks';
import { conversationsChanged, receiveMessage } from './messageSync';

/** Keeps the cached conversations and messages current, whichever screen is open. */
export function useChatSync(): void {
  const dispatch = useAppDispatch();
  // The list is the only way to a conversation offline, so it loads before its tab opens.
  conversationsApi.endpoints.conversations.useInfiniteQuerySubscription();

  useSocketEvent('connect', () => dispatch(conversationsChanged()));
  useSocketEvent('conversation:changed', () => dispatch(conversationsChanged()));
  useSocketEvent('message:read', () => dispatch(conversationsChanged()));
  useSocketEvent('message:new', (message) => dispatch(receiveMessage(message)));
  useSocketEvent('message:removed', (message) => dispatch(receiveMessage(message)));
}
