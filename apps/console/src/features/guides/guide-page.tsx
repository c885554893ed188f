import type { GuideDraft } from '@fault-tracker/contract';
import {
  adminGuidesApi,
  type StoredGuide,
} from '@fault-tracker/contract/admin';
import { Alert, Anchor, Button, Fieldset, List } from '@mantine/core';
import { useState } from 'react';
import { useNavigate, useSearchParams } from 'react-router';

import { call } from '../../core/api';
import { ConfirmButton } from '../../core/components/confirm-button';
import { Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { SaveFailure } from '../../core/components/save-failure';
import { useAll, useWrite } from '../../core/queries';
import { BASE_LANGUAGE, NEW_GUIDE, tidy } from './editing';
import { GuideForm, type View } from './guide-form';
import { type Mistake, mistakesIn } from './mistakes';
import { useWorkingCopy } from './use-working-copy';

export function GuidePage() {
  const [search] = useSearchParams();
  const faultCode = search.get('faultCode') ?? '';
  const copyOf = search.get('copyOf');
  const guides = useAll(adminGuidesApi.list);
  return (
    <Loaded query={guides}>
      {(all) => {
        const find = (code: string | null) =>
          all.find(({ guide }) => guide.faultCode === code);
        const copyKey = copyOf === null ? faultCode : `copy of ${copyOf}`;
        return (
          <GuideEditor
            key={copyKey}
            copyKey={copyKey}
            stored={find(faultCode)}
            blank={{ ...(find(copyOf)?.guide ?? NEW_GUIDE), faultCode }}
          />
        );
      }}
    </Loaded>
  );
}

interface EditorProps {
  /** The name under which the browser keeps unsaved changes. */
  copyKey: string;
  stored: StoredGuide | undefined;
  /** What a guide that is not stored yet begins as. */
  blank: GuideDraft;
}

function GuideEditor({ copyKey, stored, blank }: EditorProps) {
  const navigate = useNavigate();
  const copy = useWorkingCopy(copyKey, stored ?? { guide: blank, version: 0 });
  const [view, setView] = useState<View>({
    part: { list: 'nodes', index: 0 },
    language: BASE_LANGUAGE,
  });
  const [checking, setChecking] = useState(false);
  const guide = tidy(copy.guide);
  const mistakes = checking ? mistakesIn(guide) : [];

  const save = useWrite(
    (body: { version?: number }) =>
      call(adminGuidesApi.save, { body: { ...body, guide } }),
    {
      done: 'The guide is saved.',
      inlineError: true,
      onSuccess() {
        copy.discard();
        void navigate('/guides');
      },
    },
  );
  function submit(body: { version?: number }) {
    setChecking(true);
    if (mistakesIn(guide).length === 0) save.mutate(body);
  }

  return (
    <Page
      title={stored?.guide.faultCode ?? 'New guide'}
      description={
        copy.dirty
          ? 'Not saved yet. This browser keeps your changes until you save or discard them.'
          : 'Steps that lead to a corrective action, or to support.'
      }
      backTo="/guides"
      actions={
        <>
          {copy.dirty && (
            <ConfirmButton
              size="sm"
              label="Discard"
              question="Discard your changes?"
              consequence="What you have not saved is lost."
              action={() => {
                copy.discard();
                save.reset();
                setChecking(false);
              }}
            />
          )}
          <Button
            loading={save.isPending}
            onClick={() => submit({ version: copy.version })}
          >
            Save guide
          </Button>
        </>
      }
    >
      <SaveFailure error={save.error} onReplace={() => submit({})} />
      <MistakeList
        mistakes={mistakes}
        onShow={({ part = view.part, language }) => setView({ part, language })}
      />
      <Fieldset variant="unstyled" disabled={save.isPending}>
        <GuideForm
          guide={copy.guide}
          stored={stored}
          mistakes={mistakes}
          view={view}
          onView={setView}
          onChange={(update) => {
            save.reset();
            copy.change(update);
          }}
        />
      </Fieldset>
    </Page>
  );
}

function MistakeList(props: {
  mistakes: Mistake[];
  onShow: (mistake: Mistake) => void;
}) {
  return (
    props.mistakes.length > 0 && (
      <Alert color="red" title="Correct these before saving">
        <List mah={160} style={{ overflowY: 'auto' }}>
          {props.mistakes.map((mistake, index) => (
            <List.Item key={index}>
              <Anchor
                component="button"
                c="inherit"
                ta="left"
                onClick={() => props.onShow(mistake)}
              >
                {mistake.sentence}
              </Anchor>
            </List.Item>
          ))}
        </List>
      </Alert>
    )
  );
}
