import { type Action, Button, Column, Row } from '@/core/components';

import { type QuestionProps, StepFrame } from './step-frame';
import { StepMedia } from './step-media';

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
      <StepMedia guide={walk.guide} node={node} />
      {areMany && <Answers answers={answers} />}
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
