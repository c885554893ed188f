import {
  answerIndexFor,
  expectedRangeOf,
  isAmbiguousReading,
  joinParts,
  parseReading,
  placeInRange,
  type ReadingRange,
} from '@fault-tracker/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Diff from 'lucide-react-native/icons/diff';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Badge,
  Button,
  IconButton,
  Row,
  Text,
  TextField,
} from '@/core/components';

import { figureText } from '../../domain/fix-path';
import { type QuestionProps, StepFrame } from './step-frame';
import { StepMedia } from './step-media';

const LOOKS = {
  below: { icon: ArrowDown, tone: 'major' },
  within: { icon: Check, tone: 'success' },
  above: { icon: ArrowUp, tone: 'major' },
} as const;

const MAX_READING_LENGTH = 17;

export function ValueStep({ walk, node }: QuestionProps) {
  const { t, i18n } = useTranslation('guides');
  const [wasSubmitted, setSubmitted] = useState(false);
  const isTyping = useIsKeyboardOpen();
  const expected = expectedRangeOf(node);
  const expectation = useExpectation(expected, node.unit ?? '');
  const typed = new Map(walk.fix.typed).get(node.id) ?? '';
  const reading = parseReading(typed, i18n.language);
  const error = isAmbiguousReading(typed, i18n.language)
    ? t('value.ambiguous')
    : t('value.invalid');
  const place = expected && reading !== null && placeInRange(reading, expected);

  const submit = () => {
    if (reading === null) return setSubmitted(true);
    const answerIndex = answerIndexFor(node, reading);
    walk.advance({ kind: 'answer', nodeId: node.id, answerIndex, reading });
  };
  // The number pads of both platforms lack a minus key.
  const changeSign = () =>
    walk.type(node.id, typed.startsWith('-') ? typed.slice(1) : `-${typed}`);

  return (
    <StepFrame
      walk={walk}
      heading={node.question}
      detail={joinParts(' ', expectation, !isTyping && node.detail)}
      isTyping={isTyping}
      pathBelow={!!node.mediaUrl}
      buttons={<Button label={t('value.next')} onPress={submit} />}
    >
      <TextField
        large
        hideLabel
        label={t('value.label', { unit: node.unit })}
        inputMode="decimal"
        maxLength={MAX_READING_LENGTH}
        value={typed}
        onChangeText={(text) => walk.type(node.id, text)}
        onSubmitEditing={submit}
        error={wasSubmitted && reading === null ? error : undefined}
        leading={
          <IconButton
            plain
            icon={Diff}
            label={t('value.changeSign')}
            onPress={changeSign}
          />
        }
        trailing={
          <Text variant="subheading" muted>
            {node.unit}
          </Text>
        }
      />
      {place && (
        <Row aria-live="polite">
          <Badge label={t(`value.${place}`)} {...LOOKS[place]} />
        </Row>
      )}
      <StepMedia guide={walk.guide} node={node} />
    </StepFrame>
  );
}

function useIsKeyboardOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach((each) => each.remove());
  }, []);
  return isOpen;
}

/** "Expected 45 to 55 V.", or each end in words where one is open or excluded. */
function useExpectation(range: ReadingRange | null, unit: string) {
  const { t, i18n } = useTranslation('guides');
  if (!range) return null;
  const { min, max, minIncluded, maxIncluded } = range;
  const figure = (value: number) => figureText(value, i18n.language);
  if (min !== null && max !== null && minIncluded && maxIncluded) {
    return t('expected.between', { min: figure(min), max: figure(max), unit });
  }
  const ends = joinParts(
    ', ',
    min !== null &&
      t(minIncluded ? 'expected.atLeast' : 'expected.above', {
        value: figure(min),
        unit,
      }),
    max !== null &&
      t(maxIncluded ? 'expected.atMost' : 'expected.below', {
        value: figure(max),
        unit,
      }),
  );
  return ends ? t('expected.ends', { ends }) : null;
}
