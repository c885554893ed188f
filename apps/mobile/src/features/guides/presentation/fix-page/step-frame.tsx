import {
  type Alarm,
  canStepBack,
  type FixMove,
  type Guide,
  type KnowledgeNode,
} from '@fault-tracker/contract';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import {
  Banner,
  BelowFold,
  Button,
  type ButtonProps,
  Column,
  DoubleTapGuard,
  Page,
  Row,
  Text,
} from '@/core/components';
import { useAsset } from '@/core/sync';
import { dotted } from '@/core/translations';
import { SupportButton } from '@/features/support/presentation/support-button';

import type { Fix } from '../../domain/fix';
import { stopsOf } from '../../domain/fix-path';
import { ExampleMark } from '../example-mark';
import { GuideChanged } from './guide-changed';
import { PathTimeline } from './path-timeline';
import { StepTools } from './step-tools';

/** A fix on screen, and what can be done with it. */
export interface Walk {
  alarm: Alarm;
  fix: Fix;
  /** In the user's language. */
  guide: Guide;
  advance(move: FixMove): void;
  back(): void;
  type(nodeId: string, text: string): void;
  end(): Promise<boolean>;
}

export interface QuestionProps {
  walk: Walk;
  node: KnowledgeNode;
}

interface StepFrameProps {
  walk: Walk;
  badge?: ReactNode;
  heading: string;
  detail?: ReactNode;
  /** Shown in place of the badge, the heading and the detail. */
  headingBlock?: ReactNode;
  /** The path goes below a step that needs the room for itself. */
  pathBelow?: boolean;
  /** The keyboard has the room of the path and of the second row of buttons. */
  isTyping?: boolean;
  /** A sheet lies over all but the heading, so the rest is not built. */
  isCovered?: boolean;
  /** The answers, within reach of the thumb. */
  buttons?: ReactNode;
  /** Beside "Previous step", in place of Escalate; null for nothing. */
  secondaryAction?: ButtonProps | null;
  /** In place of taking back the last answer. */
  onPrevious?: (() => void) | undefined;
  children?: ReactNode;
}

/** It ignores taps at first, so that a double tap cannot answer two steps. */
export function StepFrame({
  walk,
  badge,
  heading,
  detail,
  headingBlock,
  onPrevious,
  isTyping,
  isCovered,
  pathBelow,
  buttons,
  secondaryAction,
  children,
}: StepFrameProps) {
  const { alarm, fix, guide } = walk;
  const { t, i18n } = useTranslation(['guides', 'common']);
  const asset = useAsset(alarm.assetId);
  const stops = stopsOf(guide, fix.moves, i18n.language);
  const number = stops.filter(({ kind }) => kind !== 'break').length + 1;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  const escalate = {
    label: t('escalate'),
    onPress: () => walk.advance({ kind: 'escalate' }),
  };
  const exit = secondaryAction === undefined ? escalate : secondaryAction;
  return (
    <DoubleTapGuard style={styles.frame}>
      <Page
        title={t('title')}
        subtitle={dotted(asset?.name, t('step', { number }))}
        action={<SupportButton alarmId={alarm.id} />}
        footer={
          !isCovered && (
            <>
              {buttons}
              {!isTyping && (
                <Row align="stretch">
                  <Button
                    fill
                    variant="secondary"
                    label={t('previous')}
                    disabled={!canStepBack(fix.moves)}
                    onPress={onPrevious ?? walk.back}
                  />
                  {exit && <Button fill variant="secondary" {...exit} />}
                </Row>
              )}
            </>
          )
        }
      >
        {alarm.state === 'closed' && (
          <Banner
            alert
            tone="major"
            icon={Info}
            title={t('closed.meanwhile')}
            message={t('closed.message')}
          />
        )}
        {!isTyping && <GuideChanged alarm={alarm} fix={fix} />}
        {!pathBelow && !isTyping && <PathTimeline stops={stops} folded />}
        {headingBlock ?? (
          <Column gap="sm">
            {badge}
            <Text headingLevel={2} variant="heading">
              {heading}
            </Text>
            {!!detail && <Text muted>{detail}</Text>}
          </Column>
        )}
        {children}
        {!isTyping && !isCovered && <StepTools alarm={alarm} step={heading} />}
        {guide.example && !isCovered && <ExampleMark />}
        {pathBelow && !isCovered && (
          <BelowFold>
            <PathTimeline stops={stops} />
          </BelowFold>
        )}
      </Page>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
