import type { GuideDraft } from '@fault-tracker/contract';
import type { StoredGuide } from '@fault-tracker/contract/admin';
import {
  Checkbox,
  Grid,
  NativeSelect,
  Paper,
  SimpleGrid,
  Stack,
  TextInput,
} from '@mantine/core';
import { useEffect, useRef } from 'react';

import { useLanguageOptions } from '../../core/languages';
import { ActionForm } from './action-form';
import {
  BASE_LANGUAGE,
  freeId,
  newAction,
  newNode,
  translatedLanguages,
} from './editing';
import { below, errorsOf, type Mistake, type Part } from './mistakes';
import { Outline } from './outline';
import { StepForm } from './step-form';

/** What the editor shows. */
export interface View {
  part: Part;
  language: string;
}

interface Props {
  guide: GuideDraft;
  stored: StoredGuide | undefined;
  mistakes: Mistake[];
  view: View;
  onView: (view: View) => void;
  onChange: (update: (guide: GuideDraft) => GuideDraft) => void;
}

export function GuideForm(props: Props) {
  const { guide, stored, mistakes, view, onView, onChange } = props;
  const { list } = view.part;
  const index = Math.min(view.part.index, guide[list].length - 1);
  const { language } = view;
  const languages = useLanguageOptions(
    BASE_LANGUAGE,
    ...translatedLanguages(guide),
  );
  const errorAt = errorsOf(mistakes);
  const tallies = stored?.tallies ?? [];
  const set = (fields: Partial<GuideDraft>) =>
    onChange((now) => ({ ...now, ...fields }));

  const panel = useRef<HTMLDivElement>(null);
  const shownPart = useRef(view.part);
  useEffect(() => {
    if (shownPart.current !== view.part) panel.current?.scrollIntoView();
    shownPart.current = view.part;
  }, [view.part]);

  /** Adds a part and returns its id. */
  function add(to: Part['list']) {
    const taken = tallies.map(({ actionId }) => actionId);
    const id = freeId(to === 'nodes' ? 'step' : 'action', guide, taken);
    onChange((now) =>
      to === 'nodes'
        ? { ...now, nodes: [...now.nodes, newNode(id)] }
        : { ...now, actions: [...now.actions, newAction(id)] },
    );
    onView({
      part: { list: to, index: guide[to].length },
      language: BASE_LANGUAGE,
    });
    return id;
  }

  const node = list === 'nodes' ? guide.nodes[index] : undefined;
  const action = list === 'actions' ? guide.actions[index] : undefined;
  const partProps = {
    language,
    errorAt: below(errorAt, `${list}.${index}`),
    // Answers that led here are left for the validator to name.
    onRemove: () => set({ [list]: guide[list].toSpliced(index, 1) }),
    onChange: (fields: object) =>
      onChange((now) => ({
        ...now,
        [list]: now[list].map((part) =>
          part.id === (node ?? action)?.id ? { ...part, ...fields } : part,
        ),
      })),
  };

  return (
    <Stack>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <TextInput
          label="Fault code"
          description="Exactly as the feed sends it"
          readOnly={stored !== undefined}
          value={guide.faultCode}
          error={errorAt('faultCode')}
          onChange={(event) => set({ faultCode: event.target.value })}
        />
        <NativeSelect
          label="Texts in"
          description="What is not translated is shown in English"
          data={languages}
          value={language}
          onChange={(event) =>
            onView({ ...view, language: event.target.value })
          }
        />
        <Checkbox
          style={{ alignSelf: 'center' }}
          label="Example only"
          description="The app says that it is not an approved procedure"
          checked={guide.example}
          onChange={(event) => set({ example: event.target.checked })}
        />
      </SimpleGrid>
      <Grid>
        <Grid.Col span={{ base: 12, md: 4 }}>
          <Outline
            guide={guide}
            mistakes={mistakes}
            selected={{ list, index }}
            onSelect={(part) => onView({ ...view, part })}
            onAdd={add}
          />
        </Grid.Col>
        <Grid.Col
          ref={panel}
          span={{ base: 12, md: 8 }}
          style={{ scrollMarginTop: '40vh' }}
        >
          {(node ?? action) && (
            <Paper
              key={`${list}.${(node ?? action)?.id}`}
              withBorder
              radius="lg"
              p="md"
            >
              {node && (
                <StepForm
                  {...partProps}
                  node={node}
                  guide={guide}
                  onAdd={add}
                  onMakeFirst={() => set({ firstNodeId: node.id })}
                />
              )}
              {action && (
                <ActionForm
                  {...partProps}
                  action={action}
                  tally={tallies.find(({ actionId }) => actionId === action.id)}
                />
              )}
            </Paper>
          )}
        </Grid.Col>
      </Grid>
    </Stack>
  );
}
