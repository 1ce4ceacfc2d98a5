import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import QueryList from '../../components/QueryList';
import Text from '../../components/Text';
import { EMPTY_FILTERS } from '../../stores/filters';
import { useFormatDistance } from '../../stores/preferences';
import FilterChips from './FilterChips';
import { countActiveFilters } from './filters';
import { useOriginName } from './useSearch';

/**
 * The filter chips and the results, with the ways to widen a search that has run out.
 *
 * @param {object} props Other props go to `QueryList`.
 * @param {import('./useSearch').Search} props.search
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {React.ReactNode} [props.header] Shown under the chips.
 * @param {string} [props.emptyTitle] Replaces the default title of the empty state.
 * @param {React.ComponentType} [props.AlertSwitch] Shown where the results run out, and receives `search`.
 */
export default function SearchResults({ search, query, header, emptyTitle, AlertSwitch, ...listProps }) {
  const { t } = useTranslation();
  const { kind, filters, updateFilters, text, setText } = search;
  const formatDistance = useFormatDistance();
  const port = useOriginName(filters.origin);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const radius = filters.radiusKm && { port, distance: formatDistance(filters.radiusKm) };
  const hasOtherFilters =
    text !== '' || filters.online || countActiveFilters({ ...filters, origin: null, radiusKm: null }) > 0;
  const everywhereAction = {
    label: t('search.everywhere'),
    icon: 'earth-outline',
    onPress: () => updateFilters({ radiusKm: null }),
  };
  const clearAction = {
    label: t('search.clearFilters'),
    onPress: () => {
      setText('');
      updateFilters(EMPTY_FILTERS);
    },
  };

  function getEmptyState() {
    if (radius) {
      return {
        message: t('search.noneInRadius', radius),
        action: everywhereAction,
        secondaryAction: hasOtherFilters ? clearAction : null,
      };
    }
    if (hasOtherFilters) return { message: t('search.noneMatching'), action: clearAction };
    return { message: t(`search.${kind}.noneYet`) };
  }

  const alertSwitch = AlertSwitch ? <AlertSwitch search={search} /> : null;
  const isEmpty = query.isSuccess && query.items?.length === 0;
  const endOfRadius = radius ? (
    <View style={styles.endOfRadius}>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t(`search.${kind}.endOfRadius`, radius)}
      </Text>
      <Button variant="secondary" size="small" {...everywhereAction} />
    </View>
  ) : null;

  return (
    <QueryList
      ref={listRef}
      query={query}
      header={
        <>
          <FilterChips search={search} />
          {header}
          {isEmpty ? alertSwitch : null}
        </>
      }
      empty={{
        title: emptyTitle ?? t(`search.${kind}.emptyTitle`),
        compact: Boolean(AlertSwitch),
        ...getEmptyState(),
      }}
      footer={
        <>
          {endOfRadius}
          {alertSwitch}
        </>
      }
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  endOfRadius: { alignItems: 'center', gap: 10, paddingTop: 12, paddingBottom: 24 },
});
