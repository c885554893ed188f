import { type ComponentProps, type ReactNode, useState } from 'react';

import { Sheet } from '../overlays/sheet';
import { SearchField } from './search-field';
import { SelectField } from './select-field';
import type { TextFieldProps } from './text-field';

interface SearchSheetProps {
  title: string;
  search: Pick<TextFieldProps, 'label' | 'autoFocus' | 'onFocus'>;
  /** The list of what the typed text finds. */
  children: (text: string, close: () => void) => ReactNode;
}

/** A field whose value is picked from a sheet with a search. */
export function SearchSelectField({
  title,
  search,
  children,
  ...field
}: SearchSheetProps & Omit<ComponentProps<typeof SelectField>, 'onPress'>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SelectField {...field} onPress={() => setOpen(true)} />
      {isOpen && (
        <SearchSheet
          {...{ title, search, children }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function SearchSheet({
  search,
  children,
  ...sheet
}: SearchSheetProps & { onClose: () => void }) {
  const [text, setText] = useState('');
  return (
    <Sheet scroll={false} {...sheet}>
      <SearchField {...search} value={text} onChangeText={setText} />
      {children(text, sheet.onClose)}
    </Sheet>
  );
}
