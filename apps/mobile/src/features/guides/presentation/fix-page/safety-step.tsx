import { voidsConfirmations } from '@fault-tracker/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/core/components';
import {
  makeStyles,
  radii,
  sizes,
  spacing,
  TIGHT_FONT_SCALE,
  useTheme,
} from '@/core/theme';

import { type QuestionProps, StepFrame } from './step-frame';
import { StepMedia } from './step-media';

interface SafetyStepProps extends QuestionProps {
  /** Asked for a shortcut, or again after a break or other work. */
  outOfTurn?: boolean;
  /** Where it was asked only to show instructions again, "No" does this. */
  onDecline?: () => void;
}

/** Its colours and the size and place of its buttons are like no other step's. */
export function SafetyStep({
  walk,
  node,
  outOfTurn,
  onDecline,
}: SafetyStepProps) {
  const { t } = useTranslation('guides');
  const styles = useStyles();
  const nodeId = node.id;
  const wasAway = walk.fix.moves.findLast(voidsConfirmations)?.kind === 'break';
  const confirm = () =>
    walk.advance(
      outOfTurn
        ? { kind: 'confirm', nodeId }
        : { kind: 'answer', nodeId, answerIndex: 0 },
    );
  return (
    <StepFrame
      walk={walk}
      pathBelow
      heading={node.question}
      headingBlock={
        <SafetyNotice
          question={node.question}
          detail={node.detail}
          reason={
            outOfTurn ? t(wasAway ? 'safety.again' : 'safety.first') : null
          }
        />
      }
      buttons={
        <View style={styles.confirmation}>
          <Button
            large
            variant="safe"
            icon={ShieldCheck}
            label={node.answers[0]?.label ?? t('safety.yes')}
            onPress={confirm}
          />
        </View>
      }
      onPrevious={onDecline}
      secondaryAction={{
        variant: 'danger',
        label: t(onDecline ? 'safety.no' : 'safety.noEscalate'),
        onPress: onDecline ?? (() => walk.advance({ kind: 'refuse', nodeId })),
      }}
    >
      <StepMedia guide={walk.guide} node={node} />
    </StepFrame>
  );
}

function SafetyNotice(props: {
  question: string;
  detail: string | null;
  reason: string | null;
}) {
  const { t } = useTranslation('guides');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.notice}>
      <View style={styles.band}>
        <Icon icon={TriangleAlert} size="lg" color={colors.onHazard} />
        <Text
          variant="subheading"
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.bandText}
        >
          {t('safety.badge')}
        </Text>
      </View>
      <View style={styles.body}>
        <Text headingLevel={2} variant="heading">
          {props.question}
        </Text>
        {!!props.detail && <Text>{props.detail}</Text>}
        {!!props.reason && <Text strong>{props.reason}</Text>}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A gloved thumb that aims at "No" must not land on "Yes".
  confirmation: { marginBottom: spacing.md },
  notice: {
    overflow: 'hidden',
    borderWidth: sizes.hazardBorder,
    borderColor: colors.hazard,
    borderRadius: radii.block,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.hazard,
  },
  bandText: { flexShrink: 1, color: colors.onHazard },
  body: { gap: spacing.sm, padding: spacing.md },
}));
