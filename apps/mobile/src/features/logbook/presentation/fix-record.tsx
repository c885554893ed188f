import type { GuidedFix, LogbookEntry } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text, Timeline } from '@/core/components';
import type { Tone } from '@/core/theme';
import { dotted } from '@/core/translations';

import { splitStep } from '../domain/entry-rules';
import { PATH_LOOKS } from './path-looks';

const TONES: Record<GuidedFix['result'], Tone> = {
  open: 'neutral',
  not_fixed: 'major',
  escalated: 'major',
  fixed: 'success',
};

/** What a guided fix recorded, as against what the entry's author wrote. */
export function FixRecord({ entry }: { entry: LogbookEntry }) {
  const { t } = useTranslation('logbook');
  const { guidedPath, guidedFix } = entry;
  if (!guidedFix && guidedPath.length === 0) return null;
  const stops = guidedPath.map((line, index) => ({
    key: String(index),
    ...PATH_LOOKS[guidedFix?.lineKinds[index] ?? 'answer'],
    ...splitStep(line),
  }));
  return (
    <Column gap="sm">
      <Row wrap>
        <Text variant="detail" strong muted>
          {dotted(t('fix.title'), guidedFix?.faultCode)}
        </Text>
        {guidedFix && (
          <Badge
            tone={TONES[guidedFix.result]}
            label={t(`fix.${guidedFix.result}`)}
          />
        )}
      </Row>
      <Timeline stops={stops} />
    </Column>
  );
}
