import { createStyles } from '../context/ThemeContext';
import QueryPlaceholder from './QueryPlaceholder';
import SkeletonSection from './SkeletonSection';

const DEFAULT_SKELETON = (
  <>
    <SkeletonSection />
    <SkeletonSection />
  </>
);

/**
 * Renders `children(data)` once `query` has data, and its loading, error or offline state until then.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {React.ReactNode} [props.skeleton]
 * @param {boolean} [props.padded] Adds the gutter around the skeleton, for a parent that has none.
 * @param {(data: *) => React.ReactNode} props.children
 */
export default function QueryView({ query, skeleton = DEFAULT_SKELETON, padded = false, children }) {
  const styles = useStyles();
  if (query.data !== undefined) return children(query.data);
  return (
    <QueryPlaceholder
      query={query}
      skeleton={skeleton}
      skeletonStyle={[styles.skeleton, padded && styles.padded]}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { gap: spacing.cardGap },
  padded: { padding: spacing.gutter },
}));
