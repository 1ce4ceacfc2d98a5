import Brand from './Brand';
import Waves from './Waves';

/** One card on navy, for pages that precede staff access. */
export default function SignedOutLayout({ title, children }) {
  return (
    <main className="relative isolate flex min-h-dvh flex-col items-center justify-center gap-6 bg-navy p-6">
      <title>{`${title} · Fairlead staff admin`}</title>
      <Brand />
      <div className="w-full max-w-100 rounded-3xl bg-surface-raised p-8 shadow-floating">{children}</div>
      <Waves className="h-2/5" />
    </main>
  );
}
