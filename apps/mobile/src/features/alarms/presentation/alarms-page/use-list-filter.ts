import { useNavigation } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useRouteParams } from '@/core/routing';

import { type ListFilter, parseListFilter } from '../../domain/list-filter';

export interface FilterProps {
  filter: ListFilter;
  onChange: (change: ListFilter) => void;
}

/** The filter lives in the route, so that any page can link to a filtered list. */
export function useListFilter(): FilterProps {
  const navigation = useNavigation<{ setParams: FilterProps['onChange'] }>();
  const params = JSON.stringify(useRouteParams());
  return {
    filter: useMemo(() => parseListFilter(JSON.parse(params)), [params]),
    onChange: useCallback(
      (change) => navigation.setParams(change),
      [navigation],
    ),
  };
}
