import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import MetaItem from '../../../components/MetaItem';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { createStyles } from '../../../context/ThemeContext';
import NavyFade from './NavyFade';
import { useHeaderInset } from './useHeaderInset';

const HEADER_FADE_HEIGHT = 12;
const HINT_ICONS = { next: 'chevron-up', end: 'checkmark-done' };

/**
 * One page of the pager. It scrolls only when expanded or enlarged text makes it taller than `height`.
 *
 * @param {object} props
 * @param {number} props.height
 * @param {'next' | 'end' | null} props.hint
 * @param {React.ReactNode} [props.hero] Takes the height that `children` leave, including that behind the header.
 */
export default function PageFrame({ height, hint, hero, testID, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const headerInset = useHeaderInset();
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > height + 1;

  return (
    <View role="article" testID={testID} style={[styles.page, { height }]}>
      <ScrollView
        bounces={false}
        nestedScrollEnabled={isScrollable}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, { paddingTop: headerInset }]}>{hero}</View>
        <View style={styles.details}>
          {children}
          {hint ? (
            <MaxFontScaleContext value={1.3}>
              <MetaItem icon={HINT_ICONS[hint]} label={t(`feed.hints.${hint}`)} style={styles.hint} />
            </MaxFontScaleContext>
          ) : null}
        </View>
      </ScrollView>
      {isScrollable ? (
        <NavyFade edge="top" solidHeight={headerInset - HEADER_FADE_HEIGHT} fadeHeight={HEADER_FADE_HEIGHT} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { overflow: 'hidden' },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'center' },
  details: { paddingHorizontal: spacing.gutter, paddingBottom: 8 },
  hint: { alignSelf: 'center', marginBottom: 2 },
}));
