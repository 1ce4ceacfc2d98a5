import { useState } from 'react';
import Button from './Button';

/**
 * A button that opens a dialog.
 *
 * @param {object} props Other props go to the button.
 * @param {Function} [props.as] `Button` or `IconButton`.
 * @param {(onClose: () => void) => import('react').ReactNode} props.renderDialog
 */
export default function DialogButton({ as: Trigger = Button, renderDialog, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Trigger aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
