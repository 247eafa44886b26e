import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../../context/ServicesContext';
import { EMPTY_RIG_FILTERS, hasAnyFilter, removeUnavailableFilters } from '../../../domain/rigFilters';
import { useNotebookQuery } from '../../../hooks/useNotebookQuery';
import { useAppStore, useDepthUnit, useIsPremium } from '../../../hooks/useStores';

/**
 * Returns the filters of the Rigs list, the count of their matches (null while none is set) and their setters.
 * @param {object} [options] the result of rigList.getFilterOptions, or undefined while it loads
 */
export function useRigFilters(options) {
  const { rigList, stores } = useServices();
  const storedFilters = useAppStore('rigFilters', (state) => state);
  const filters = removeUnavailableFilters(storedFilters, {
    options,
    isPremium: useIsPremium(),
    depthUnit: useDepthUnit(),
  });
  const isFiltered = hasAnyFilter(filters);
  const countQuery = useNotebookQuery(['rigMatchCount', filters], () => rigList.countRigs(filters), {
    enabled: isFiltered,
    placeholderData: keepPreviousData,
  });

  // A removed filter must not return with its tag or with the plan.
  useEffect(() => {
    if (!shallow(filters, storedFilters)) stores.rigFilters.setState(filters);
  }, [filters, storedFilters, stores]);

  return {
    filters,
    matchCount: isFiltered ? (countQuery.data ?? null) : null,
    updateFilters: (changes) => stores.rigFilters.setState(changes),
    clearFilters: () => stores.rigFilters.setState(EMPTY_RIG_FILTERS),
  };
}
