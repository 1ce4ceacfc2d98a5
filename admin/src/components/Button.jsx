import clsx from 'clsx';
import { LoaderCircle } from 'lucide-react';

const CLASSES_BY_VARIANT = {
  primary: 'bg-primary text-on-primary',
  secondary: 'bg-primary-soft text-primary-text',
  destructive: 'bg-danger-soft text-danger',
  outline: 'border border-border-strong',
};

function ignoreClick(event) {
  event.preventDefault();
}

/** A loading button ignores clicks instead of being disabled, which would drop the keyboard focus. */
export default function Button({
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  disabled,
  className,
  onClick,
  children,
  ...buttonProps
}) {
  return (
    <button
      type="button"
      disabled={disabled}
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? ignoreClick : onClick}
      className={clsx(
        'inline-flex h-11 items-center justify-center gap-1.5 rounded-xl px-3.5 font-semibold whitespace-nowrap enabled:hover:brightness-95 enabled:active:brightness-90 motion-safe:enabled:active:scale-98',
        disabled ? 'bg-surface-muted text-tertiary' : CLASSES_BY_VARIANT[variant],
        className,
      )}
      {...buttonProps}
    >
      {isLoading ? (
        <LoaderCircle size={18} className="motion-safe:animate-spin" />
      ) : (
        Icon && <Icon size={18} />
      )}
      {children}
    </button>
  );
}
