import type { Directory, Home } from '@menkou/contract';
import { useMemo } from 'react';
import { createHomeSearch } from '../../domain/homeSearch';

/** The homes that match `query`: all of them when it is empty, none until the directory loads. */
export function useHomeSearch(directory: Directory | undefined, query: string): Home[] {
  const searchHomes = useMemo(() => directory && createHomeSearch(directory), [directory]);
  return useMemo(() => searchHomes?.(query) ?? [], [searchHomes, query]);
}
