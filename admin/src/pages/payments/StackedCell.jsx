export default function StackedCell({ caption, children }) {
  return (
    <>
      <div className="font-medium">{children}</div>
      <div className="text-meta text-secondary">{caption}</div>
    </>
  );
}
