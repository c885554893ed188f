import {
  type Alarm,
  type FixMove,
  positionOf,
  translateGuide,
} from '@fault-tracker/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/wiring';

import type { Fix } from '../../domain/fix';
import { useSaveCheck } from '../use-fix';
import { ActionStep, AlternativesStep, ResultStep } from './action-steps';
import { ChoiceStep } from './choice-step';
import { EscalationStep, FixedStep } from './final-steps';
import { SafetyStep } from './safety-step';
import type { Walk } from './step-frame';
import { ValueStep } from './value-step';

/** The one step at which the fix stands. */
export function FixFlow({ alarm, fix }: { alarm: Alarm; fix: Fix }) {
  const { language } = useTranslation().i18n;
  const { fixes } = useServices();
  const check = useSaveCheck();
  const guide = useMemo(
    () => translateGuide(fix.guide, language),
    [fix.guide, language],
  );
  const position = positionOf(guide, fix.moves);

  const walk: Walk = {
    alarm,
    fix,
    guide,
    advance: (move: FixMove) => void check(fixes.advance(alarm.id, move)),
    back: () => void check(fixes.back(alarm.id)),
    type: (nodeId, text) => void check(fixes.type(alarm.id, nodeId, text)),
    end: () => check(fixes.end(alarm.id)),
  };

  // The keys make each step start afresh, scrolled to its top.
  switch (position.kind) {
    case 'confirm':
      return (
        <SafetyStep
          key={`again ${position.node.id}`}
          walk={walk}
          node={position.node}
          outOfTurn
        />
      );
    case 'step': {
      const Step = STEPS[position.node.kind];
      return <Step key={position.node.id} walk={walk} node={position.node} />;
    }
    case 'action':
      return (
        <ActionStep
          key={position.action.id}
          walk={walk}
          action={position.action}
        />
      );
    case 'result':
      return <ResultStep key={position.action.id} walk={walk} {...position} />;
    case 'alternatives':
      return <AlternativesStep walk={walk} actions={position.actions} />;
    case 'fixed':
      return <FixedStep walk={walk} action={position.action} />;
    case 'escalation':
      return <EscalationStep walk={walk} />;
  }
}

const STEPS = { choice: ChoiceStep, safety: SafetyStep, value: ValueStep };
