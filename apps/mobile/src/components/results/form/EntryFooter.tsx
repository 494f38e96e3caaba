import { verifiableIds } from '@pathlab/domain';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { Banner, Button, Row } from '@/components';
import { SaveButton, SaveNotice } from '@/components/data';
import { useCan, useFormStatus, useFormValue, type FormHandle } from '@/services';
import { evaluationOf, parametersOf, valuePath } from '../draft';
import { stopTyping, useBench } from './bench';
import { KeypadBar } from './KeypadBar';
import { NextSample } from './NextSample';

interface Props {
  verifying: FormHandle;
  outdated: boolean;
  /** The sample on show has been checked against the server since it was opened. */
  fresh: boolean;
  /** The user has just saved or verified. */
  worked: boolean;
  onSave: () => void;
  onVerify: () => void;
  onReview: () => void;
}

/** The one thing to do next: review a change, type, save, verify, or move on. */
export function EntryFooter(props: Props): ReactElement {
  const { verifying, outdated, fresh, worked, onSave, onVerify, onReview } = props;
  const { sample, form, cursor, frozen } = useBench();
  const { dirty, canSave, errors } = useFormStatus(form);
  const verifyUnsettled = useFormStatus(verifying).unsettled;
  const verifies = useCan('verifyResults');
  const hasVerifiable = useFormValue(
    form,
    (draft) => verifies && verifiableIds(sample, evaluationOf(sample, draft)).length > 0,
  );
  const activeId = useStore(cursor.active);
  const active = parametersOf(sample).find(({ id }) => id === activeId);
  const keyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);

  useEffect(() => {
    const watch = Keyboard.addListener('keyboardDidHide', () => stopTyping(cursor));
    return () => watch.remove();
  }, [cursor]);

  // The later version may be the user's own, from a save whose reply has yet to come.
  if (outdated && !frozen) {
    return (
      <>
        <Banner
          icon="git-compare-outline"
          title="Someone else changed this sample"
          message={dirty ? 'Your input is kept.' : 'This screen shows it as it was before.'}
        />
        <Button label="Review changes" onPress={onReview} />
      </>
    );
  }

  const save = (
    <SaveButton
      grow
      form={form}
      label="Save"
      variant={verifies && !keyboardUp ? 'secondary' : 'primary'}
      disabled={!dirty}
      onPress={onSave}
    />
  );
  const verify = verifies && (
    <Button
      grow
      label="Verify"
      icon="shield-checkmark-outline"
      disabled={!hasVerifiable || !canSave || !fresh || frozen}
      onPress={onVerify}
    />
  );
  // The refusal is beside its field, which a banner above the keyboard would push out of view.
  const refusedInPlace = keyboardUp && !!active && !!errors?.[valuePath(form.get(), active.id)];
  const allEntered = sample.stage === 'complete' || sample.stage === 'verified';
  const finished = !dirty && !active && !hasVerifiable && (worked || allEntered);

  return (
    <>
      {!refusedInPlace && <SaveNotice form={verifyUnsettled ? verifying : form} />}
      {active && <KeypadBar parameter={active}>{keyboardUp && save}</KeypadBar>}
      {finished && <NextSample queue={verifies ? 'verify' : 'enter'} />}
      {!finished && !(active && keyboardUp) && (
        <Row>
          {save}
          {verify}
        </Row>
      )}
    </>
  );
}
