import { ChevronDown } from 'lucide-react';

export const LABEL_BY_GROUP = {
  id: 'ID',
  safety: 'Safety',
  medical: 'Medical',
  security: 'Security',
  small_craft: 'Small craft',
  rya: 'RYA',
  mca_deck: 'MCA deck',
  uscg: 'USCG',
  radio: 'Radio',
  engineering: 'Engineering',
  galley: 'Galley and service',
  diving: 'Diving',
  visa: 'Visas',
};

export default function GroupSelect({ value, onChange }) {
  return (
    <div className="relative">
      <select
        aria-label="Credential group"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="field-sizing-content h-9 appearance-none rounded-full border border-border bg-surface pr-8 pl-3 font-medium hover:border-border-strong"
      >
        <option value="">All types</option>
        {Object.entries(LABEL_BY_GROUP).map(([group, label]) => (
          <option key={group} value={group}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown size={16} className="pointer-events-none absolute top-2.5 right-2.5" />
    </div>
  );
}
