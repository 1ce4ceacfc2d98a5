import Portal from './overlay/Portal';
import SheetPanel from './overlay/SheetPanel';

/**
 * A bottom sheet above the whole app. Its children are mounted only while it is visible.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose Called by the close button, the scrim, a downward drag, Android back and leaving the screen.
 * @param {string} props.title
 * @param {React.ReactNode} [props.header] Fixed content under the title, such as a search field.
 * @param {React.ReactNode} [props.footer]
 * @param {boolean} [props.scroll] Pass false when the body is a list; the body then has no padding.
 * @param {boolean} [props.fullHeight] Keeps the maximum height, for content that is filtered.
 * @param {object} [props.contentStyle]
 */
export default function Sheet({ visible, ...panelProps }) {
  if (!visible) return null;
  return (
    <Portal onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
