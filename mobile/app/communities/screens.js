import CommunitiesScreen from './CommunitiesScreen';
import CommunityEditor from './CommunityEditor';
import CommunityMembersScreen from './CommunityMembersScreen';
import CommunityScreen from './CommunityScreen';
import EditCommunityScreen from './EditCommunityScreen';

export default {
  Communities: CommunitiesScreen,
  Community: CommunityScreen,
  CommunityMembers: CommunityMembersScreen,
  EditCommunity: EditCommunityScreen,
  NewCommunity: CommunityEditor,
};
