import clsx from 'clsx';

/** Decorates the bottom edge of a navy, positioned parent. */
export default function Waves({ className }) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 232 110"
      preserveAspectRatio="none"
      className={clsx('pointer-events-none absolute bottom-0 left-0 -z-10 w-full fill-wave', className)}
    >
      <path d="M0 66C40 46 70 70 120 52S190 -14 232 8V110H0Z" />
      <path d="M0 92C50 76 90 98 140 78S200 42 232 54V110H0Z" />
    </svg>
  );
}
