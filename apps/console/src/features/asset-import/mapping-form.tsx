import { ASSET_COLUMNS, type AssetColumn } from '@fault-tracker/contract/admin';
import {
  Box,
  Fieldset,
  NativeSelect,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';

import {
  ASSET_TYPE_LABELS,
  optionsOf,
  TRACK_SIDE_LABELS,
} from '../../core/format';
import {
  type Inspection,
  isRequired,
  type Mapping,
  mistakeIn,
  type Source,
} from './mapping';

const FIELDS: Record<AssetColumn, { label: string; hint?: string }> = {
  id: {
    label: 'ID',
    hint: 'What the feed calls it. Derived from the row if left out.',
  },
  name: { label: 'Name' },
  type: { label: 'Type' },
  region: { label: 'Region' },
  line: { label: 'Line' },
  section: { label: 'Station or section' },
  group: { label: 'Asset group' },
  lat: { label: 'Latitude', hint: 'WGS 84, such as 52.52 or 52°31′12″N' },
  lng: {
    label: 'Longitude',
    hint: 'If one column holds both, choose it for both.',
  },
  accessLat: { label: 'Access point latitude' },
  accessLng: { label: 'Access point longitude' },
  kmPost: { label: 'Kilometre post', hint: 'Such as 12.48, 12,48 or 243+710' },
  trackSide: { label: 'Side of the track' },
};

const CONSTANT_CHOICES: Partial<Record<AssetColumn, Record<string, string>>> = {
  type: ASSET_TYPE_LABELS,
  trackSide: TRACK_SIDE_LABELS,
};

interface Props {
  inspection: Inspection;
  mapping: Mapping;
  showMistakes: boolean;
  disabled: boolean;
  onChange: (mapping: Mapping) => void;
}

export function MappingForm(props: Props) {
  const { inspection, mapping, onChange } = props;
  return (
    <Fieldset variant="unstyled" disabled={props.disabled}>
      <Stack gap="sm">
        {ASSET_COLUMNS.map((column) => (
          <FieldSource
            key={column}
            column={column}
            inspection={inspection}
            source={mapping[column]}
            mistake={props.showMistakes && mistakeIn(mapping, column)}
            onChange={(source) => onChange({ ...mapping, [column]: source })}
          />
        ))}
      </Stack>
    </Fieldset>
  );
}

interface FieldProps {
  column: AssetColumn;
  inspection: Inspection;
  source: Source | undefined;
  mistake: string | false | undefined;
  onChange: (source: Source | undefined) => void;
}

function FieldSource(props: FieldProps) {
  const { column, inspection, source, mistake, onChange } = props;
  const { headers, sampleRows } = inspection;
  const { label, hint } = FIELDS[column];
  const choices = CONSTANT_CHOICES[column];
  const index =
    source && 'header' in source ? headers.indexOf(source.header) : -1;
  const constant = source && 'constant' in source ? source.constant : undefined;
  const constantField = {
    'aria-label': `${label} for every row`,
    value: constant,
    error: mistake,
    onChange: (event: { target: { value: string } }) =>
      onChange({ constant: event.target.value }),
  };

  function choose(option: string) {
    if (option === 'constant') return onChange({ constant: '' });
    const header = option === 'none' ? undefined : headers[Number(option)];
    onChange(header === undefined ? undefined : { header });
  }

  return (
    <SimpleGrid
      cols={{ base: 1, md: 3 }}
      verticalSpacing={4}
      style={{ alignItems: 'center' }}
    >
      <Box>
        <Text fw={600}>
          {label}
          {isRequired(column) && ' (required)'}
        </Text>
        <Text size="xs" c="dimmed">
          {hint}
        </Text>
      </Box>
      <NativeSelect
        aria-label={label}
        value={constant !== undefined ? 'constant' : index < 0 ? 'none' : index}
        error={!source && mistake}
        onChange={(event) => choose(event.target.value)}
      >
        <option value="none">Not in the file</option>
        <option value="constant">The same for every row</option>
        <optgroup label="Columns of the file">
          {headers.map(
            (header, position) =>
              header && (
                <option key={position} value={position}>
                  {header}
                </option>
              ),
          )}
        </optgroup>
      </NativeSelect>
      {constant === undefined ? (
        <Text c="dimmed" truncate>
          {sampleRows
            .flatMap((row) => row[index] || [])
            .slice(0, 3)
            .join(' · ')}
        </Text>
      ) : choices ? (
        <NativeSelect
          data={optionsOf({ '': 'Choose…', ...choices })}
          {...constantField}
        />
      ) : (
        <TextInput maxLength={200} {...constantField} />
      )}
    </SimpleGrid>
  );
}
