import clsx from 'clsx';

/** `isFlush` removes the padding, for content that reaches the edges. */
export default function Card({ title, isFlush = false, className, children, ...sectionProps }) {
  return (
    <section
      className={clsx(
        'shrink-0 rounded-xl bg-surface shadow-card dark:ring dark:ring-border',
        isFlush ? 'overflow-hidden' : 'p-4',
        className,
      )}
      {...sectionProps}
    >
      {title && <h2 className={clsx('text-base font-semibold', isFlush ? 'p-4' : 'mb-2')}>{title}</h2>}
      {children}
    </section>
  );
}
