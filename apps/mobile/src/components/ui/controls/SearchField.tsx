import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { afterPaint } from '@/lib/afterPaint';
import { space, useLargeText } from '@/theme';
import { Icon } from '../basics/Icon';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props extends Omit<FieldProps, 'prefix' | 'suffix' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ autoFocus, ...props }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const [takesFocus] = useState(autoFocus);
  useEffect(() => {
    if (takesFocus) void afterPaint().then(() => input.current?.focus());
  }, [takesFocus]);
  const placeholder = useLargeText() ? 'Search' : (props.placeholder ?? props.label);
  const clear = (
    <View style={styles.clear}>
      <IconButton
        icon="close-circle"
        label="Clear search"
        variant="quiet"
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <Field
      ref={input}
      hideLabel
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
      placeholder={placeholder}
      prefix={<Icon name="search" size={18} color="faint" />}
      suffix={props.value !== '' && clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
