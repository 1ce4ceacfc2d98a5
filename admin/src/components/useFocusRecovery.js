import { useEffect, useRef } from 'react';

/**
 * Returns a ref whose element takes the focus when a change of `contentKey` has removed the focused control,
 * so that keyboard users continue from the list in which they made a decision.
 *
 * @param {unknown} contentKey Undefined while the content loads.
 */
export function useFocusRecovery(contentKey) {
  const targetRef = useRef(null);
  const previousKeyRef = useRef(contentKey);

  useEffect(() => {
    const isReplaced = previousKeyRef.current !== undefined && previousKeyRef.current !== contentKey;
    previousKeyRef.current = contentKey;
    if (isReplaced && document.activeElement === document.body)
      targetRef.current?.focus({ preventScroll: true });
  }, [contentKey]);

  return targetRef;
}
