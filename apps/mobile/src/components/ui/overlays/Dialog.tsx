import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, themedStyles } from '@/theme';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { ClearModal } from './ClearModal';
import { useIsSheetLeaving } from './layers';
import { answer, useQuestions } from './questions';

/** Shows the oldest unanswered question. */
export function Dialog(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const question = useQuestions((queue) => queue[0]);
  const sheetLeaving = useIsSheetLeaving();
  if (!question || sheetLeaving) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  const decline = (): void => answer(question, false);
  return (
    <ClearModal aria-label={title} onRequestClose={decline}>
      <View style={[styles.scrim, { paddingVertical: space.xl + insets.top }]}>
        <View style={styles.dialog} onAccessibilityEscape={decline}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!!message && <Text color="secondary">{message}</Text>}
          </ScrollView>
          <Row wrap>
            {cancelLabel !== null && (
              <Button grow variant="secondary" label={cancelLabel} onPress={decline} />
            )}
            <Button
              grow
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(question, true)}
            />
          </Row>
        </View>
      </View>
    </ClearModal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: space.xl,
    padding: 20,
    backgroundColor: palette.bar,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: corner.sheet,
  },
  words: { gap: space.sm },
}));
