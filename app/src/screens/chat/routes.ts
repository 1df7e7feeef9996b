import type { RouteTable } from '../routes';
import { ConversationScreen } from './ConversationScreen';

export type ChatParams = {
  Conversation: { conversationId: string };
};

export const chatRoutes: RouteTable<ChatParams> = {
  Conversation: { component: ConversationScreen, path: 'conversations/:conversationId' },
};
