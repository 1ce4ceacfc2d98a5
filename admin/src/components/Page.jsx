import OfflineBanner from './OfflineBanner';

/** A page's header and scrolling body. `actions` go at the right of the header. */
export default function Page({ title, subtitle, actions, children }) {
  return (
    <>
      <title>{`${title} · Fairlead staff admin`}</title>
      <header className="flex min-h-19 flex-wrap items-center justify-between gap-3 border-b border-border bg-surface px-6 py-3">
        <div className="min-w-0">
          <h1 className="text-2xl/7.5 font-bold tracking-tight wrap-anywhere">{title}</h1>
          {subtitle && <p className="text-meta text-secondary">{subtitle}</p>}
        </div>
        {actions}
      </header>
      <OfflineBanner />
      <div className="relative flex min-h-0 flex-1 flex-col gap-4 overflow-y-auto px-6 pt-4 pb-6">
        {children}
      </div>
    </>
  );
}
