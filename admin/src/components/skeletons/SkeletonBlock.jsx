import clsx from 'clsx';

/** One placeholder shape. `className` gives its size and corner radius. */
export default function SkeletonBlock({ className }) {
  return <div className={clsx('shrink-0 bg-border motion-safe:animate-pulse', className)} />;
}
