import CommunitiesScreen from './CommunitiesScreen';
import CommunityMembersScreen from './CommunityMembersScreen';
import CommunityScreen from './CommunityScreen';
import NewCommunityScreen from './NewCommunityScreen';

export default {
  Communities: CommunitiesScreen,
  Community: CommunityScreen,
  CommunityMembers: CommunityMembersScreen,
  NewCommunity: NewCommunityScreen,
};
