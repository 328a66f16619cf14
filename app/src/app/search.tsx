import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SEARCH_PURPOSES, SearchScreen } from '../features/wayfinding/search-screen';

export default function SearchRoute(): ReactElement {
  const { purpose } = useLocalSearchParams();
  return <SearchScreen purpose={SEARCH_PURPOSES.find((candidate) => candidate === purpose) ?? 'map'} />;
}
