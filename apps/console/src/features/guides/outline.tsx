import { dotted, GUIDE_LIMITS, type GuideDraft } from '@fault-tracker/contract';
import { Badge, Button, NavLink, Stack, Title } from '@mantine/core';

import { KIND_LABELS, outdatedLanguages } from './editing';
import type { Mistake, Part } from './mistakes';

interface Props {
  guide: GuideDraft;
  mistakes: Mistake[];
  selected: Part;
  onSelect: (part: Part) => void;
  onAdd: (list: Part['list']) => void;
}

export function Outline({ guide, mistakes, selected, onSelect, onAdd }: Props) {
  const groups = [
    {
      list: 'nodes' as const,
      heading: 'Steps',
      add: 'Add a step',
      entries: guide.nodes.map(
        ({ id, kind, question, answers, translations }) => ({
          parts: [{ translations }, ...answers],
          label: question || 'New step',
          description: dotted(
            id,
            KIND_LABELS[kind],
            id === guide.firstNodeId && 'First',
          ),
        }),
      ),
    },
    {
      list: 'actions' as const,
      heading: 'Corrective actions',
      add: 'Add an action',
      entries: guide.actions.map(({ id, title, translations }) => ({
        parts: [{ translations }],
        label: title || 'New action',
        description: id,
      })),
    },
  ];
  return (
    <Stack
      component="nav"
      aria-label="Parts of the guide"
      mah="80vh"
      pos="sticky"
      top={70}
      style={{ overflowY: 'auto' }}
    >
      {groups.map(({ list, heading, add, entries }) => (
        <Stack key={list} gap={4}>
          <Title order={2} size="h3">
            {heading}
          </Title>
          {entries.map(({ parts, ...entry }, index) => {
            const isHere = (part?: Part) =>
              part?.list === list && part.index === index;
            return (
              <NavLink
                key={index}
                {...entry}
                component="button"
                noWrap
                active={isHere(selected)}
                rightSection={
                  mistakes.some(({ part }) => isHere(part)) ? (
                    <Badge color="red">Check</Badge>
                  ) : (
                    outdatedLanguages(parts).length > 0 && (
                      <Badge color="orange">Outdated</Badge>
                    )
                  )
                }
                onClick={() => onSelect({ list, index })}
              />
            );
          })}
          <Button
            variant="default"
            disabled={entries.length >= GUIDE_LIMITS[list]}
            onClick={() => onAdd(list)}
          >
            {add}
          </Button>
        </Stack>
      ))}
    </Stack>
  );
}
