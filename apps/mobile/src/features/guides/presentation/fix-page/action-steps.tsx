import type { CorrectiveAction } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Column, Row, Text } from '@/core/components';

import { ActionRow, SuccessRate } from '../action-row';
import { StepFrame, type Walk } from './step-frame';

export function ActionStep({
  walk,
  action,
}: {
  walk: Walk;
  action: CorrectiveAction;
}) {
  const { t } = useTranslation('guides');
  const report = (fixed: boolean) => () =>
    walk.advance({ kind: 'outcome', actionId: action.id, fixed });
  return (
    <StepFrame
      walk={walk}
      pathBelow
      badge={
        <Row wrap>
          <Badge tone="action" icon={Wrench} label={t('action')} />
          {walk.guide.example && <Badge label={t('exampleShort')} />}
        </Row>
      }
      heading={action.title}
      detail={<SuccessRate action={action} />}
      buttons={
        <Button icon={Check} label={t('fixed')} onPress={report(true)} />
      }
      wayOut={{ label: t('notFixed'), onPress: report(false) }}
    >
      <Card>
        <Column role="list" gap="md">
          {action.steps.map((step, index) => (
            <Row key={index} role="listitem" gap="md" align="flex-start">
              <Text
                strong
                tone="action"
                style={{ fontVariant: ['tabular-nums'] }}
              >
                {index + 1}
              </Text>
              <Column fill>
                <Text>{step}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
      <Button
        compact
        variant="plain"
        label={t('escalate')}
        onPress={() => walk.advance({ kind: 'escalate' })}
      />
    </StepFrame>
  );
}

export function AlternativesStep({
  walk,
  actions,
}: {
  walk: Walk;
  actions: CorrectiveAction[];
}) {
  const { t } = useTranslation('guides');
  return (
    <StepFrame
      walk={walk}
      pathBelow
      heading={t('alternatives.title')}
      detail={t('alternatives.message')}
    >
      <Column>
        {actions.map((action) => (
          <ActionRow
            key={action.id}
            action={action}
            onPress={() => walk.advance({ kind: 'open', actionId: action.id })}
          />
        ))}
      </Column>
    </StepFrame>
  );
}
