import type { RouteTable } from '../routes';

export type ChatParams = {
  Conversation: { conversationId: string };
};

export const chatRoutes: Partial<RouteTable<ChatParams>> = {};
