import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import SearchResults from '../search/SearchResults';
import CrewCard from './CrewCard';
import CrewCardSkeleton from './CrewCardSkeleton';

const MIN_CARD_WIDTH = 130;

/** The grid of a crew search or of its AI picks. The props go to `SearchResults`. */
export default function CrewResults(resultsProps) {
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fullWidth = width - 2 * spacing.gutter;
  const halfWidth = (fullWidth - spacing.cardGap) / 2;
  // A FlatList cannot change `numColumns` while mounted, so large text stacks each pair instead.
  const isStacked = halfWidth < MIN_CARD_WIDTH * fontScale;
  const cardWidth = isStacked ? fullWidth : halfWidth;
  const pairStyle = { flexDirection: isStacked ? 'column' : 'row', gap: spacing.cardGap };

  return (
    <SearchResults
      numColumns={2}
      columnWrapperStyle={pairStyle}
      skeleton={
        <View style={pairStyle}>
          <CrewCardSkeleton width={cardWidth} />
          <CrewCardSkeleton width={cardWidth} />
        </View>
      }
      renderItem={({ item }) => <CrewCard member={item} width={cardWidth} />}
      {...resultsProps}
    />
  );
}
