/** A view's instructions, with its controls at the right. */
export default function Toolbar({ instructions, children }) {
  return (
    <div className="flex min-h-11 shrink-0 flex-wrap items-center gap-x-2 gap-y-3">
      <p className="min-w-72 flex-1 pr-4 text-secondary">{instructions}</p>
      {children}
    </div>
  );
}
