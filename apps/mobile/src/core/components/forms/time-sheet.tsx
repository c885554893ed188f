import { CONTROL_FONT_SCALE } from '@/core/theme';
import { useFormat } from '@/core/translations';

import { Text } from '../basics/text';
import { ListRow } from '../content/list-row';
import { List } from '../layout/body';
import { Sheet } from '../overlays/sheet';

interface TimeSheetProps {
  title: string;
  subtitle?: string;
  /** Each row says how long after this it is. */
  since: number;
  times: number[];
  /** A first choice that is no time. It is picked as null. */
  emptyLabel?: string;
  onPick: (time: number | null) => void;
  onClose: () => void;
}

/** Picks one of some times with one tap, which a wheel cannot offer in gloves. */
export function TimeSheet({
  since,
  times,
  emptyLabel,
  onPick,
  ...sheet
}: TimeSheetProps) {
  const format = useFormat();
  return (
    <Sheet scroll={false} {...sheet}>
      <List
        data={emptyLabel ? [null, ...times] : times}
        keyExtractor={String}
        renderItem={({ item: time }) => (
          <ListRow
            title={time === null ? (emptyLabel ?? '') : format.when(time)}
            trailing={
              <Text
                variant="detail"
                muted
                maxFontSizeMultiplier={CONTROL_FONT_SCALE}
              >
                {time !== null && format.elapsed(time - since)}
              </Text>
            }
            onPress={() => {
              sheet.onClose();
              onPick(time);
            }}
          />
        )}
      />
    </Sheet>
  );
}
