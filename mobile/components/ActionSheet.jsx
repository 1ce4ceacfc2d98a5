import { StyleSheet } from 'react-native';

import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A menu in a sheet. Choosing an action closes the sheet first.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {({label: string, icon: string, description?: string, destructive?: boolean, onPress: () => void}|false|null)[]} props.actions Falsy entries are skipped.
 */
export default function ActionSheet({ visible, onClose, title, actions }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title} contentStyle={styles.content}>
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          compact
          icon={action.icon}
          title={action.label}
          titleColor={action.destructive ? 'danger' : undefined}
          subtitle={action.description}
          onPress={() => runAction(action)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingVertical: 10 },
});
