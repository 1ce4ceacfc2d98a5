import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import PriceBreakdown from '../PriceBreakdown';

/** Takes the props of `QuoteTotals`. */
export default function QuoteCard({ quote, isOutdated, viewerRole, name }) {
  if (!quote) return null;
  return (
    <Card aria-busy={isOutdated} style={isOutdated ? styles.outdated : null}>
      <PriceBreakdown terms={quote} viewerRole={viewerRole} name={name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
});
