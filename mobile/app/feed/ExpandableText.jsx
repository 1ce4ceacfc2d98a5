import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import TextButton from '../../components/TextButton';

/**
 * Text cut to `lineCount` lines. An invisible copy that may be one line taller reveals whether any was cut.
 *
 * @param {{text: string, lineCount: number, variant?: string}} props
 */
export default function ExpandableText({ text, lineCount, variant }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [copyHeight, setCopyHeight] = useState(0);

  return (
    <View>
      <View
        aria-hidden
        style={styles.copy}
        onLayout={(event) => setCopyHeight(event.nativeEvent.layout.height)}
      >
        <Text variant={variant} numberOfLines={lineCount + 1}>
          {text}
        </Text>
      </View>
      <Text
        variant={variant}
        numberOfLines={isExpanded ? undefined : lineCount}
        onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
      >
        {text}
      </Text>
      {isExpanded || copyHeight > visibleHeight + 1 ? (
        <TextButton
          label={t(isExpanded ? 'feed.showLess' : 'feed.readMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute', top: 0, right: 0, left: 0, opacity: 0, pointerEvents: 'none' },
  toggle: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -8, marginLeft: -8 },
});
