import { UnreadCountsContext } from '../../context/UnreadCountsContext';
import { useUnreadCountsQuery } from './queries';

const ZERO_COUNTS = { messages: 0, notifications: 0 };

/** Supplies the counts of the bell, the Messages tab and the side menu. */
export default function UnreadCountsProvider({ children }) {
  const { data = ZERO_COUNTS } = useUnreadCountsQuery();
  return <UnreadCountsContext value={data}>{children}</UnreadCountsContext>;
}
