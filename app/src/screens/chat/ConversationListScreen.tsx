export function ConversationListScreen() {
  return null;
}
