import SearchResults from '../search/SearchResults';
import CrewResult from './CrewResult';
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
      renderItem={({ item }) => <CrewResult member={item} width={cardWidth} />}
      {...resultsProps}
    />
  );
}
