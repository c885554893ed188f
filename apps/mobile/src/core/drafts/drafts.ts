import { err, ok } from 'neverthrow';

import type { Core } from '../create-core';
import type { Outcome } from '../failures';
import type { Format } from '../storage/versioned';
import type { Command, View } from '../sync';

export interface Identified {
  /** The id that its write will have, so that submitting twice makes one. */
  id: string;
}

/** How one form's drafts are stored, and when they are worth keeping. */
export interface DraftKind<Draft> extends Format<Draft> {
  name: string;
  hasContent(draft: Draft): boolean;
  /** Whether the records already say all that the draft does. */
  isOver?(draft: Draft, view: View): boolean;
}

/** What the signed-in user typed into one kind of form, and has not submitted. */
export interface Drafts<Draft> {
  find(key: string): Promise<Draft | undefined>;
  list(): Promise<{ key: string; draft: Draft }[]>;
  keep(key: string, draft: Draft): Outcome<void>;
  drop(key: string): Outcome<void>;
  /** Queues the draft's command, and only then drops the draft. */
  submit(
    key: string,
    id: string,
    command: Command,
    replaces?: string,
  ): Outcome<void>;
}

export function createDrafts<Draft extends Identified>(
  { enqueue, session, sync, userStore }: Core,
  kind: DraftKind<Draft>,
): Drafts<Draft> {
  const stored = userStore.collection(kind);
  // An app that is killed between queueing a draft and dropping it starts with
  // both. The write may leave the queue long before the form is opened again.
  let submitted = new Set<string>();
  session.whileSignedIn(() => {
    submitted = new Set(sync.view.getState().writes.map(({ id }) => id));
    if (submitted.size > 0) list().catch(() => undefined);
  });

  async function find(key: string) {
    const draft = await stored.read(key);
    if (!draft) return undefined;
    const isOver =
      submitted.has(draft.id) || kind.isOver?.(draft, sync.view.getState());
    if (!isOver) return draft;
    await stored.remove(key);
    return undefined;
  }

  async function list() {
    const found = [];
    for (const key of await stored.keys()) {
      const draft = await find(key);
      if (draft) found.push({ key, draft });
    }
    return found;
  }

  return {
    find,
    list,
    keep: (key, draft) =>
      kind.hasContent(draft) ? stored.write(key, draft) : stored.remove(key),
    drop: stored.remove,
    async submit(key, id, command, replaces) {
      const queued = await enqueue(command, { id, replaces });
      if (queued.isErr()) return err(queued.error);
      submitted.add(id);
      await stored.remove(key);
      return ok();
    },
  };
}
