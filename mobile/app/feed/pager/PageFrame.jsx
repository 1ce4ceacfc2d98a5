import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import MetaItem from '../../../components/MetaItem';
import { createStyles } from '../../../context/ThemeContext';
import NavyFade from './NavyFade';
import { useHeaderInset } from './useHeaderInset';

const HEADER_FADE_CLEARANCE = 4;
const HINT_ICONS = { next: 'chevron-up', end: 'checkmark-done' };

/**
 * One page of the pager. It scrolls only when expanded or enlarged text makes it taller than `height`.
 *
 * @param {object} props
 * @param {number} props.height
 * @param {'next' | 'end' | null} props.hint
 * @param {React.ReactNode} [props.hero] Takes the height that `children` leave, including that behind the header.
 * @param {number} [props.fadeHeight] The height of the fade from the picture to the navy behind `children`.
 */
export default function PageFrame({ height, hint, hero, fadeHeight, testID, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useHeaderInset() + HEADER_FADE_CLEARANCE;
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <View role="article" testID={testID} style={[styles.page, { height }]}>
      <ScrollView
        bounces={false}
        nestedScrollEnabled={contentHeight > height + 1}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, { paddingTop }]}>
          {hero}
          {fadeHeight ? <NavyFade edge="bottom" fadeHeight={fadeHeight} style={styles.fade} /> : null}
        </View>
        <View style={styles.details}>
          {children}
          {hint ? (
            <MetaItem icon={HINT_ICONS[hint]} label={t(`feed.hints.${hint}`)} style={styles.hint} />
          ) : null}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { overflow: 'hidden' },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  details: { paddingHorizontal: spacing.gutter, paddingBottom: 8, backgroundColor: colors.navy },
  hint: { alignSelf: 'center', marginBottom: 2 },
}));
