import { useMemo, type ReactNode } from 'react';
import { Chip } from '@/components/Chips';
import { Row } from '@/components/Layout';
import { useCollection } from '@/sync/hooks';
import { selectUsedCities, suggestCities } from '../citySuggestions';

interface CitySuggestionsProps {
  typedText: string;
  onSelect: (city: string) => void;
}

export function CitySuggestions({ typedText, onSelect }: CitySuggestionsProps): ReactNode {
  const buyers = useCollection('buyers');
  const properties = useCollection('properties');
  const usedCities = useMemo(() => selectUsedCities({ buyers, properties }), [buyers, properties]);
  const cities = suggestCities(usedCities, typedText);
  if (cities.length === 0) return null;
  return (
    <Row gap={8} wrap>
      {cities.map((city) => (
        <Chip key={city} icon="location-outline" label={city} onPress={() => onSelect(city)} />
      ))}
    </Row>
  );
}
