import { useState } from 'react';

import { updateFilters, useFilterStore } from '../../stores/filters';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useCurrentUser } from '../auth/queries';
import { useCatalog } from '../catalog/queries';
import { buildSearchParams, getApplicableFilters } from './filters';

const TEXT_DEBOUNCE_MS = 300;

/** @typedef {ReturnType<typeof useSearch>} Search */

/** Returns the port from which the user's distances are measured. */
export function useViewerPort() {
  const { profile } = useCurrentUser();
  return profile.currentPort ?? profile.homePort;
}

/** @param {import('../../stores/filters').Filters['origin']} origin */
export function useOriginName(origin) {
  const { getPort } = useCatalog();
  const viewerPort = useViewerPort();
  return (getPort(origin?.portCode) ?? origin ?? viewerPort).name;
}

/**
 * The state of a search screen: its remembered filters, its text, and the resulting query parameters.
 *
 * @param {'jobs' | 'crew'} kind
 */
export function useSearch(kind) {
  const storedFilters = useFilterStore((state) => state[kind]);
  const filters = getApplicableFilters(storedFilters, useViewerPort());
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text, TEXT_DEBOUNCE_MS);

  return {
    kind,
    filters,
    updateFilters: (changes) => updateFilters(kind, changes),
    text,
    setText,
    params: buildSearchParams(filters, debouncedText),
  };
}
