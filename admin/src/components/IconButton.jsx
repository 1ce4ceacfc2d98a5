export default function IconButton({ icon: Icon, label, ...buttonProps }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="grid size-10 shrink-0 place-items-center rounded-full enabled:hover:bg-current/10 disabled:opacity-40"
      {...buttonProps}
    >
      <Icon size={18} />
    </button>
  );
}
