import { type Contact, phoneLinkOf } from '@fault-tracker/contract';
import Phone from 'lucide-react-native/icons/phone';

import { ListRow } from '@/core/components';

import { useOpenLink } from './use-links';

/** One of the organisation's further numbers, such as the signaller's. */
export function ContactRow({ label, phone }: Contact) {
  const open = useOpenLink();
  return (
    <ListRow
      icon={Phone}
      tone="action"
      title={label}
      subtitle={phone}
      onPress={() => void open('call', phoneLinkOf(phone), phone)}
    />
  );
}
