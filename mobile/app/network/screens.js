import NetworkScreen from './NetworkScreen';

export default { Network: NetworkScreen };
