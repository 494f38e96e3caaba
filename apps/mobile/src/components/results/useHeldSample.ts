import type { Sample } from '@pathlab/contract';
import { useState } from 'react';
import { useForm, useFormValue, type Form } from '@/services';
import { carryOver, differencesOf, type Choices } from './differences';
import { emptyDraft, holdsInput, type ResultsDraft } from './draft';

export type ResultsForm = Form<'saveResults', ResultsDraft>;

export interface HeldSample {
  /** What the screen shows. A reload never changes its values or its version. */
  sample: Sample;
  form: ResultsForm;
  /** The server holds a later version than the one on show, or than the draft's. */
  outdated: boolean;
  /** Moves on to a version that the user has made, or has reviewed. */
  accept: (next: Sample, choices?: Choices) => void;
}

interface Options {
  /** `latest` has come from the server since this screen opened. */
  fresh: boolean;
  onSaved: (sample: Sample) => void;
}

/** Keeps the sample still under the user's eyes, so that they only ever sign what they saw. */
export function useHeldSample(latest: Sample, { fresh, onSaved }: Options): HeldSample {
  const [{ sample, isCopy }, hold] = useState({ sample: latest, isCopy: !fresh });
  const show = (next: Sample): void =>
    hold((held) => (next.version < held.sample.version ? held : { sample: next, isCopy: false }));

  const form = useForm({
    endpoint: 'saveResults',
    record: sample.id,
    title: `Results of ${sample.barcode}`,
    initial: emptyDraft(sample.version),
    onSaved(saved) {
      show(saved);
      onSaved(saved);
    },
  });
  const draftVersion = useFormValue(form, ({ version }) => version);

  if (isCopy && fresh) {
    // The phone's stored copy gives way by itself, as long as that replaces nothing on show.
    const draft = form.get();
    const onlyGrew = differencesOf(sample, latest, draft).every(({ kind }) => kind === 'added');
    hold({ sample: onlyGrew && !holdsInput(draft) ? latest : sample, isCopy: false });
  } else if (latest !== sample && latest.version === sample.version) {
    hold({ sample: latest, isCopy });
  }

  return {
    sample,
    form,
    outdated: latest.version > Math.min(sample.version, draftVersion),
    accept(next, choices = {}) {
      const draft = carryOver(next, form.get(), choices);
      if (holdsInput(draft)) form.set(draft);
      else form.discard();
      show(next);
    },
  };
}
