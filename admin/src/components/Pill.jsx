import clsx from 'clsx';

const CLASSES_BY_TONE = {
  neutral: 'bg-surface-muted text-secondary',
  primary: 'bg-primary-soft text-primary-text',
  success: 'bg-success-soft text-success',
  warning: 'bg-warning-soft text-warning',
  danger: 'bg-danger-soft text-danger',
};

export default function Pill({ tone = 'neutral', icon: Icon, children }) {
  return (
    <span
      className={clsx(
        'inline-flex h-6 shrink-0 items-center gap-1 rounded-full px-2.25 text-xs font-semibold whitespace-nowrap',
        CLASSES_BY_TONE[tone],
      )}
    >
      {Icon && <Icon size={13} />}
      {children}
    </span>
  );
}
