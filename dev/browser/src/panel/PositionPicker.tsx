import { PLACES, searchPlaces } from '@kievit/domain/catalogue';
import { useState } from 'react';
import { Card, Chip, Column, Row, SearchField, SectionHeading } from '@/components/ui';
import {
  DEFAULT_POSITION,
  readLocationSetting,
  writeLocationSetting,
  type LocationSetting,
} from '../simulated-location';

const PRESETS: LocationSetting[] = [
  DEFAULT_POSITION,
  ...PLACES.filter(({ name }) => ['De Slufter', 'Lauwersmeer'].includes(name)),
  'denied',
  'browser',
];
const MAX_SEARCH_RESULTS = 4;

function formatSetting(setting: LocationSetting): string {
  if (setting === 'denied') return 'Permission denied';
  return setting === 'browser' ? 'Ask the browser' : setting.name;
}

function isSameSetting(a: LocationSetting, b: LocationSetting): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** A move between positions reaches the running app. Any other change needs `onRestartNeeded`. */
export function PositionPicker({ onRestartNeeded }: { onRestartNeeded: () => void }) {
  const [setting, setSetting] = useState(readLocationSetting);
  const [searchText, setSearchText] = useState('');
  const presets = PRESETS.some((preset) => isSameSetting(preset, setting)) ? PRESETS : [setting, ...PRESETS];
  const options = searchText.trim() ? searchPlaces(searchText).slice(0, MAX_SEARCH_RESULTS) : presets;

  function selectSetting(option: LocationSetting) {
    writeLocationSetting(option);
    setSetting(option);
    setSearchText('');
    if (typeof option === 'string' || typeof setting === 'string') onRestartNeeded();
  }

  return (
    <Card>
      <Column gap={8}>
        <SectionHeading title="Position" />
        <SearchField
          label="Stand at another place"
          outline="outline"
          value={searchText}
          onChangeText={setSearchText}
        />
        <Row wrap gap={4} role="radiogroup" aria-label="Position">
          {options.map((option) => (
            <Chip
              key={JSON.stringify(option)}
              role="radio"
              label={formatSetting(option)}
              selected={isSameSetting(option, setting)}
              onPress={() => selectSetting(option)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
