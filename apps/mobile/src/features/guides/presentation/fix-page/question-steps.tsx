import {
  type KnowledgeNode,
  voidsConfirmations,
} from '@fault-tracker/contract';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import {
  type Action,
  Badge,
  Button,
  Column,
  Row,
  Text,
} from '@/core/components';

import { StepFrame, type Walk } from './step-frame';
import { StepMedia } from './step-media';

export interface QuestionProps {
  walk: Walk;
  node: KnowledgeNode;
}

const SHORT_LABEL = 12;

export function ChoiceStep({ walk, node }: QuestionProps) {
  const answers = node.answers.map(({ label }, answerIndex) => ({
    label,
    onPress: () =>
      walk.advance({ kind: 'answer', nodeId: node.id, answerIndex }),
  }));
  // More than two would leave a small screen no room for the question.
  const areMany = answers.length > 2;
  return (
    <StepFrame
      walk={walk}
      heading={node.question}
      detail={node.detail}
      pathBelow={!!node.mediaUrl}
      buttons={!areMany && <Answers answers={answers} />}
    >
      <StepMedia node={node} />
      {areMany && <Answers answers={answers} />}
    </StepFrame>
  );
}

/** `outOfTurn`: asked for a shortcut, or again after a break or other work. */
export function SafetyStep({
  walk,
  node,
  outOfTurn,
}: QuestionProps & { outOfTurn?: boolean }) {
  const { t } = useTranslation('guides');
  const nodeId = node.id;
  const wasAway = walk.fix.moves.findLast(voidsConfirmations)?.kind === 'break';
  const answers = [
    {
      label: node.answers[0]?.label ?? t('safety.yes'),
      onPress: () =>
        walk.advance(
          outOfTurn
            ? { kind: 'confirm', nodeId }
            : { kind: 'answer', nodeId, answerIndex: 0 },
        ),
    },
    {
      label: t('safety.no'),
      onPress: () => walk.advance({ kind: 'refuse', nodeId }),
    },
  ];
  return (
    <StepFrame
      walk={walk}
      badge={
        <Row>
          <Badge tone="major" icon={ShieldAlert} label={t('safety.badge')} />
        </Row>
      }
      heading={node.question}
      detail={node.detail}
      pathBelow={!!node.mediaUrl}
      buttons={<Answers answers={answers} />}
    >
      {outOfTurn && (
        <Text variant="detail" tone="major" strong>
          {t(wasAway ? 'safety.again' : 'safety.first')}
        </Text>
      )}
      <StepMedia node={node} />
    </StepFrame>
  );
}

function Answers({ answers }: { answers: Action[] }) {
  const isRow =
    answers.length <= 2 &&
    answers.every(({ label }) => label.length <= SHORT_LABEL);
  const Stack = isRow ? Row : Column;
  return (
    <Stack gap="sm" align="stretch">
      {answers.map((answer, index) => (
        <Button key={index} fill={isRow} {...answer} />
      ))}
    </Stack>
  );
}
