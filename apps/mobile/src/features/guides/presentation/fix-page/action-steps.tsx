import type { CorrectiveAction } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Column, Row, Text } from '@/core/components';

import { ActionRow, SuccessRate } from '../action-row';
import { SafetyStep } from './safety-step';
import { type QuestionProps, StepFrame, type Walk } from './step-frame';

interface ActionProps {
  walk: Walk;
  action: CorrectiveAction;
}

/** An action, with the buttons for its result. */
function ActionFrame({
  walk,
  action,
  children,
}: ActionProps & { children: ReactNode }) {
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
      secondaryAction={{ label: t('notFixed'), onPress: report(false) }}
    >
      {children}
      <Button
        compact
        variant="plain"
        label={t('escalate')}
        onPress={() => walk.advance({ kind: 'escalate' })}
      />
    </StepFrame>
  );
}

/** Asks for the result. The instructions wait behind their safety steps. */
export function ResultStep({
  walk,
  action,
  node,
}: ActionProps & QuestionProps) {
  const { t } = useTranslation('guides');
  const [isConfirming, setConfirming] = useState(false);
  if (isConfirming) {
    return (
      <SafetyStep
        key={node.id}
        outOfTurn
        walk={walk}
        node={node}
        onDecline={() => setConfirming(false)}
      />
    );
  }
  return (
    <ActionFrame walk={walk} action={action}>
      <Card>
        <Text>{t('result.message')}</Text>
        <Button
          compact
          variant="raised"
          icon={ShieldAlert}
          label={t('result.show')}
          onPress={() => setConfirming(true)}
        />
      </Card>
    </ActionFrame>
  );
}

export function ActionStep({ walk, action }: ActionProps) {
  return (
    <ActionFrame walk={walk} action={action}>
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
    </ActionFrame>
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
