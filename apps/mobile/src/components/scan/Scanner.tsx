import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Row, Screen } from '@/components';
import { useBranchLabel } from '@/services';
import { column, space } from '@/theme';
import { CameraPanel } from './CameraPanel';

interface Props {
  title: string;
  /** Names the field for a code typed by hand, and its button. */
  fieldLabel: string;
  submitLabel: string;
  busy: boolean;
  /** What became of the last code. */
  notice: ReactNode;
  onCode: (code: string) => void;
}

/** A page that takes one code, from the camera, the keyboard or a handheld scanner. */
export function Scanner({
  title,
  fieldLabel,
  submitLabel,
  busy,
  notice,
  onCode,
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const blank = typed.trim() === '';
  const submit = (): void => {
    if (!blank && !busy) onCode(typed);
  };
  return (
    <Screen
      back
      scroll={false}
      title={title}
      subtitle={useBranchLabel()}
      footer={
        <>
          {notice}
          <Row style={styles.entry}>
            <Field
              mono
              selectTextOnFocus
              label={fieldLabel}
              autoCapitalize="characters"
              enterKeyHint="go"
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={submit}
              style={styles.fill}
            />
            <Button label={submitLabel} busy={busy} disabled={blank} onPress={submit} />
          </Row>
        </>
      }
    >
      <View style={[column, styles.fill, styles.stage]}>
        <CameraPanel paused={busy} onCode={onCode} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { paddingVertical: space.lg },
  entry: { alignItems: 'flex-end' },
});
