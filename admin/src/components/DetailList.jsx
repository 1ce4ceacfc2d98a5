/** @param {{rows: [label: string, value: import('react').ReactNode][]}} props */
export default function DetailList({ rows }) {
  return (
    <dl className="space-y-1.5">
      {rows.map(([label, value], index) => (
        <div key={index} className="flex items-center justify-between gap-4">
          <dt className="shrink-0 text-secondary">{label}</dt>
          <dd className="text-right font-medium wrap-anywhere">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
