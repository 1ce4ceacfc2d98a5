import Header from '../../components/Header';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import Screen from '../../components/Screen';
import Chat from './Chat';
import ChatSkeleton from './ChatSkeleton';
import { useConversationPeer } from './queries';

/** Takes the other user's `userId`, or a `conversationId`. */
export default function ChatScreen({ route }) {
  const peerQuery = useConversationPeer(route.params.conversationId);
  const peerId = route.params.userId ?? peerQuery.data?.peerId;
  if (peerId) return <Chat key={peerId} peerId={peerId} />;

  return (
    <Screen header={<Header />}>
      <QueryPlaceholder query={peerQuery} skeleton={<ChatSkeleton />} />
    </Screen>
  );
}
