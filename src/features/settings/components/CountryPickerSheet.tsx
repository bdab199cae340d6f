import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ListCard } from '@/components/Card';
import { CheckCircle } from '@/components/CheckCircle';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { NoResults } from '@/components/States';
import { Text } from '@/components/Text';
import { formatCallingCode, searchCountries } from '../countries';

interface CountryPickerSheetProps {
  selectedCode: string;
  onSelect: (countryCode: string) => void;
}

export function CountryPickerSheet({ selectedCode, onSelect }: CountryPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const countries = searchCountries(query, selectedCode);

  return (
    <>
      <SheetHeader title={t('settings.country')} subtitle={t('settings.countryExplanation')} />
      <SearchField value={query} onChangeText={setQuery} placeholder={t('settings.countrySearch')} />
      {/* The minimum height keeps the search field still while the results change. */}
      <View style={{ minHeight: windowHeight }}>
        {countries.length === 0 ? (
          <NoResults />
        ) : (
          <ListCard>
            {countries.map(({ code, name }) => (
              <ListRow
                key={code}
                role="radio"
                aria-checked={code === selectedCode}
                title={name}
                leading={<CheckCircle isChecked={code === selectedCode} size={22} />}
                trailing={<Text color="secondary">{formatCallingCode(code)}</Text>}
                onPress={() => onSelect(code)}
              />
            ))}
          </ListCard>
        )}
      </View>
    </>
  );
}
