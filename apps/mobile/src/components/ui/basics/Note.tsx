import type { ReactElement } from 'react';
import { Text } from './Text';

/** The small secondary line under a title or figure, when there is one. */
export function Note({ text }: { text?: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="note" color="secondary">
      {text}
    </Text>
  );
}
