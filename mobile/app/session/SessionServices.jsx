import chat from '../chat/sessionComponents';
import daywork from '../daywork/sessionComponents';
import notifications from '../notifications/sessionComponents';
import reviews from '../reviews/sessionComponents';
import rewards from '../rewards/sessionComponents';
import { useSocketConnection } from './useSocketConnection';

const SESSION_COMPONENTS = [...chat, ...daywork, ...notifications, ...reviews, ...rewards];

/** Runs the socket and the features' background components while an onboarded user is signed in. */
export default function SessionServices() {
  useSocketConnection();
  return SESSION_COMPONENTS.map((Component, index) => <Component key={index} />);
}
