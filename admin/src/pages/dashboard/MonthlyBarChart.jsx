import { format, parseISO } from 'date-fns';
import { Bar, BarChart, CartesianGrid, Legend, ResponsiveContainer, Tooltip, XAxis, YAxis } from 'recharts';

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-secondary)', fontSize: 12 },
};
const TOOLTIP_STYLE = {
  border: 'none',
  borderRadius: 12,
  background: 'var(--color-surface-raised)',
  boxShadow: 'var(--shadow-floating)',
};

/**
 * @param {object} props
 * @param {{month: string}[]} props.rows
 * @param {{dataKey: string, name: string, fill: string}[]} props.series Stacked from the bottom.
 * @param {(value: number) => string} [props.formatValue]
 */
export default function MonthlyBarChart({ rows, series, height, formatValue = String }) {
  return (
    <ResponsiveContainer height={height}>
      <BarChart data={rows} margin={{ top: 8, right: 0, bottom: 0, left: 0 }} maxBarSize={32}>
        <CartesianGrid vertical={false} stroke="var(--color-border)" />
        <XAxis
          {...AXIS_PROPS}
          dataKey="month"
          interval="equidistantPreserveStart"
          tickFormatter={(month) => format(parseISO(month), 'MMM')}
        />
        <YAxis
          {...AXIS_PROPS}
          width="auto"
          allowDecimals={false}
          tickFormatter={(value) => formatValue(value).replace(/\.00$/, '')}
        />
        <Tooltip
          cursor={{ fill: 'var(--color-surface-muted)' }}
          contentStyle={TOOLTIP_STYLE}
          itemStyle={{ color: 'var(--color-text)' }}
          separator=": "
          labelFormatter={(month) => format(parseISO(month), 'MMMM yyyy')}
          formatter={(value) => formatValue(value)}
        />
        {series.length > 1 && (
          <Legend
            iconType="circle"
            iconSize={8}
            formatter={(name) => <span className="text-meta text-secondary">{name}</span>}
          />
        )}
        {series.map((barProps, index) => (
          <Bar
            key={barProps.dataKey}
            {...barProps}
            stackId="total"
            radius={index === series.length - 1 ? [5, 5, 0, 0] : 0}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </ResponsiveContainer>
  );
}
