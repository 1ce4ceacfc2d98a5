import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';
import { formatMoney } from '../../utils/money';
import { formatChartAmount } from './formatChartAmount';

const MAX_BAR_HEIGHT = 92;

/** @param {{totals: import('../../services/api/schema').CurrencyTotals, mode: 'crew'|'employer'}} props */
export default function MonthlyChart({ totals, mode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { months, currency } = totals;
  const maxAmountMinor = Math.max(1, ...months.map(({ amountMinor }) => amountMinor));

  function renderColumn({ month, amountMinor }, index) {
    const isCurrent = index === months.length - 1;
    const labelProps = { weight: isCurrent ? 'bold' : 'medium', maxFontSizeMultiplier: 1.1 };
    return (
      <View
        key={month}
        accessible
        role="img"
        aria-label={t('wallet.chartMonth', {
          month: format(parseISO(month), 'MMMM'),
          amount: formatMoney(amountMinor, currency),
        })}
        style={styles.column}
      >
        {amountMinor > 0 ? (
          <Text {...labelProps} variant="micro" color={isCurrent ? 'primaryText' : 'textSecondary'}>
            {formatChartAmount(amountMinor, currency)}
          </Text>
        ) : null}
        <View
          style={[
            styles.bar,
            isCurrent && styles.currentBar,
            amountMinor === 0 && styles.emptyBar,
            { height: (amountMinor / maxAmountMinor) * MAX_BAR_HEIGHT },
          ]}
        />
        <Text {...labelProps} variant="caption" color={isCurrent ? 'textPrimary' : 'textSecondary'}>
          {format(parseISO(month), 'MMM')}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader title={t(`wallet.${mode}.chartTitle`)} detail={t(`wallet.${mode}.basis`)} />
      <View style={styles.columns}>{months.map(renderColumn)}</View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  card: { gap: 10, paddingVertical: 14 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -8 },
  column: { flex: 1, alignItems: 'center', gap: 5 },
  bar: {
    width: '60%',
    maxWidth: 48,
    minHeight: 3,
    borderRadius: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.primary,
  },
  currentBar: { backgroundColor: isDark ? colors.accent : colors.navy },
  emptyBar: { backgroundColor: colors.border },
}));
