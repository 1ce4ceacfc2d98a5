import SavedScreen from './SavedScreen';
import ShortlistScreen from './ShortlistScreen';

export default { Saved: SavedScreen, Shortlist: ShortlistScreen };
