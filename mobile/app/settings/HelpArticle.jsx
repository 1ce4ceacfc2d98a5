import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

/** @param {{article: {question: string, answer: string}}} props */
export default function HelpArticle({ article }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={article.question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? (
        <Text variant="bodySmall" color="textSecondary" style={styles.answer}>
          {article.answer}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: 14 },
});
