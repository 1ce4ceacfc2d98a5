import CrewReasons from '../recommendations/CrewReasons';
import SearchResults from '../search/SearchResults';
import CrewCard from './CrewCard';
import CrewSkeletonRow from './CrewSkeletonRow';
import { useCrewGrid } from './useCrewGrid';

/** The grid of a crew search or of its AI picks. The props go to `SearchResults`. */
export default function CrewResults(resultsProps) {
  const { columnCount, cardWidth } = useCrewGrid();
  return (
    <SearchResults
      // A FlatList cannot change its column count while mounted.
      key={columnCount}
      numColumns={columnCount}
      skeleton={<CrewSkeletonRow columnCount={columnCount} />}
      renderItem={({ item }) => (
        <CrewCard member={item} style={{ width: cardWidth }}>
          {item.reasons?.length > 0 ? <CrewReasons reasons={item.reasons} /> : null}
        </CrewCard>
      )}
      {...resultsProps}
    />
  );
}
