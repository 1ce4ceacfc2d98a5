export default function Chip(buttonProps) {
  return (
    <button
      type="button"
      className="inline-flex h-9 items-center gap-1.5 rounded-full border border-border bg-surface px-3 font-medium whitespace-nowrap hover:border-border-strong aria-pressed:border-primary aria-pressed:bg-primary aria-pressed:text-on-primary"
      {...buttonProps}
    />
  );
}
