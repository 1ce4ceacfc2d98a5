/** A titled part of a `Card`, below a divider. */
export default function CardSection({ title, children }) {
  return (
    <div className="mt-3.5 border-t border-border pt-3">
      <h2 className="mb-2 text-meta font-semibold">{title}</h2>
      {children}
    </div>
  );
}
