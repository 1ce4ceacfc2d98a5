import ChatScreen from './ChatScreen';
import ConversationsScreen from './ConversationsScreen';

export default { Messages: ConversationsScreen, Chat: ChatScreen };
