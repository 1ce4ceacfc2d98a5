import BadgesScreen from './BadgesScreen';
import RewardsScreen from './RewardsScreen';
import XpHistoryScreen from './XpHistoryScreen';

export default { Rewards: RewardsScreen, Badges: BadgesScreen, XpHistory: XpHistoryScreen };
