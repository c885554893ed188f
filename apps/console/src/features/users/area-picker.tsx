import { type Area, assetAdminApi } from '@fault-tracker/contract/admin';
import { MultiSelect } from '@mantine/core';
import { useDebouncedValue, useDisclosure } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';

import { usePages } from '../../core/queries';

interface Props {
  initial: Area[];
  value?: string[];
  error?: ReactNode;
  onChange: (areaIds: string[]) => void;
}

const CUT_SHORT = {
  value: '',
  label: 'There are more areas. Type to narrow them down.',
  disabled: true,
};

/** The server searches, since a national network has thousands of areas. */
export function AreaPicker({ initial, value, error, onChange }: Props) {
  const [chosen, setChosen] = useState(initial);
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 200);
  const [isOpen, list] = useDisclosure();
  const found = usePages(assetAdminApi.areas, { search });
  const known = new Map(
    [...(found.data ?? []), ...chosen].map((area) => [area.id, area]),
  );
  return (
    <MultiSelect
      label="Areas"
      description="A maintainer is alerted for everything below these. Managers are alerted for all areas."
      placeholder="Search for a region, line or section"
      nothingFoundMessage={
        search ? 'No area matches' : 'Areas appear once assets are imported'
      }
      searchable
      hidePickedOptions
      // The list itself scrolls, so that assistive tools know its keys.
      withScrollArea={false}
      styles={{ options: { maxHeight: '14rem', overflowY: 'auto' } }}
      dropdownOpened={isOpen}
      onDropdownOpen={list.open}
      onDropdownClose={list.close}
      // Left open, the list would cover the dialog's buttons.
      onOptionSubmit={list.close}
      filter={({ options }) => options}
      data={[
        ...[...known.values()].map(({ id, label }) => ({ value: id, label })),
        ...(found.hasNextPage ? [CUT_SHORT] : []),
      ]}
      searchValue={typed}
      onSearchChange={setTyped}
      value={value}
      error={error ?? found.error?.message}
      onChange={(ids) => {
        setChosen(ids.flatMap((id) => known.get(id) ?? []));
        onChange(ids);
      }}
    />
  );
}
