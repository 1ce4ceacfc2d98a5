import EditProfileScreen from './editor/EditProfileScreen';
import ProfileScreen from './ProfileScreen';
import PublicProfileScreen from './PublicProfileScreen';

export default { Profile: ProfileScreen, PublicProfile: PublicProfileScreen, EditProfile: EditProfileScreen };
