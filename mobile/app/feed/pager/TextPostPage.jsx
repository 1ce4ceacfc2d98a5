import { useWindowDimensions, View } from 'react-native';

import { createStyles, useTheme } from '../../../context/ThemeContext';
import ExpandableText from '../ExpandableText';
import PostActions from '../PostActions';
import PageFrame from './PageFrame';
import PostByline from './PostByline';
import SeaBackground from './SeaBackground';
import { useHeaderInset } from './useHeaderInset';

// The height of everything below the header other than the text.
const RESERVED_HEIGHT = 300;

/** Returns the largest type in which about `length` characters fit into `textHeight`. */
function getTextVariant(length, textHeight) {
  if (length < textHeight / 4) return 'display';
  return length < textHeight / 1.6 ? 'titleLarge' : 'bodyLarge';
}

/** @param {{post: import('../../../services/api/schema').PostDetail}} props Other props go to `PageFrame`. */
export default function TextPostPage({ post, ...frameProps }) {
  const styles = useStyles();
  const { typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const textHeight = (frameProps.height - useHeaderInset() - RESERVED_HEIGHT) / fontScale;
  const variant = getTextVariant(post.text.length, textHeight);
  const lineCount = Math.max(3, Math.floor(textHeight / typography[variant].lineHeight));

  const hero = (
    <>
      <SeaBackground />
      <View style={styles.text}>
        <View style={styles.rule} />
        <ExpandableText text={post.text} variant={variant} lineCount={lineCount} />
      </View>
    </>
  );

  return (
    <PageFrame hero={hero} {...frameProps}>
      <PostByline post={post} />
      <PostActions post={post} />
    </PageFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  text: { paddingHorizontal: 24, paddingTop: 32, paddingBottom: 40 },
  rule: { width: 40, height: 4, marginBottom: 16, borderRadius: 2, backgroundColor: colors.accent },
}));
