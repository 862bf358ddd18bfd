import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import ConversationRow from '../../components/messages/ConversationRow';
import usePagedQuery from '../../hooks/usePagedQuery';
import { CONVERSATION_LIST_KEY, listConversations } from '../../services/conversationsService';

const renderConversation = ({ item }) => <ConversationRow conversation={item} />;

export default function MessagesScreen({ navigation }) {
  const query = usePagedQuery(CONVERSATION_LIST_KEY, 'conversations', listConversations, { meta: { persist: 'always' } });
  return (
    <Screen header={<TabHeader title="Messages" />}>
      <PagedList
        query={query}
        renderItem={renderConversation}
        skeleton={{ rows: 6, height: 74 }}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No chats yet',
          body: 'A chat opens when you match with a golfer, or message a host or a seller.',
          action: { title: 'Find golfers', onPress: () => navigation.navigate('Match') },
        }}
      />
    </Screen>
  );
}
