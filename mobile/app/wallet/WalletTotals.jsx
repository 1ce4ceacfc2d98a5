import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Divider from '../../components/Divider';
import MetaItem from '../../components/MetaItem';
import Text from '../../components/Text';
import { formatMoney } from '../../utils/money';

// The window width that one character of each amount needs, with two amounts side by side.
const AMOUNT_VARIANTS = [
  { variant: 'display', widthPerCharacter: 45 },
  { variant: 'titleLarge', widthPerCharacter: 35 },
  { variant: 'title', widthPerCharacter: 29 },
];

/** @param {{totals: import('../../services/api/schema').CurrencyTotals, mode: 'crew'|'employer'}} props */
export default function WalletTotals({ totals, mode }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { currency, heldCount, paidCount } = totals;
  const paid = formatMoney(totals.paidMinor, currency);
  const held = formatMoney(totals.heldMinor, currency);
  const characterCount = Math.max(paid.length, held.length);
  const amountProps = {
    variant:
      AMOUNT_VARIANTS.find(({ widthPerCharacter }) => characterCount * widthPerCharacter <= width)?.variant ??
      'headline',
    maxFontSizeMultiplier: 1,
  };

  return (
    <View style={styles.row}>
      <View accessible style={styles.column}>
        <MetaItem icon="checkmark-circle-outline" label={t(`wallet.${mode}.paid`)} />
        <Text {...amountProps}>{paid}</Text>
        <Text variant="meta" color="textSecondary">
          {t('wallet.completedJobs', { count: paidCount })}
        </Text>
      </View>
      <Divider vertical />
      <View accessible style={styles.column}>
        <MetaItem icon="lock-closed-outline" label={t('wallet.held')} />
        <Text {...amountProps} color="accent">
          {held}
        </Text>
        <Text variant="meta" color="textSecondary">
          {heldCount > 0
            ? t(`wallet.${mode}.heldDetail`, {
                count: heldCount,
                payout: formatMoney(totals.heldPayoutMinor, currency),
              })
            : t('wallet.nothingHeld')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16, paddingVertical: 4 },
  column: { flex: 1, gap: 1 },
});
