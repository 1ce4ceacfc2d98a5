import NewPostScreen from './composer/NewPostScreen';
import FeedScreen from './FeedScreen';
import PostScreen from './PostScreen';

export default { Feed: FeedScreen, NewPost: NewPostScreen, Post: PostScreen };
