import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';

interface Props extends FieldFrameProps {
  value?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a field and shows a choice; a tap opens whatever changes it. */
export function SelectField({
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  disabled,
  ...frame
}: Props): ReactElement {
  const shared = useInputStyles();
  const shown = value || placeholder;
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        onPress={() => onPress()}
        disabled={disabled}
        style={[shared.box, !!frame.error && shared.refused]}
      >
        <Text color={value ? 'text' : 'faint'} style={styles.value}>
          {shown}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.md, fontSize: 16, lineHeight: 24 },
});
