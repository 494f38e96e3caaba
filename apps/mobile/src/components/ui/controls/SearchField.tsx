import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon } from '../basics/Icon';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props extends Omit<FieldProps, 'prefix' | 'suffix'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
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
      hideLabel
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
      prefix={<Icon name="search" size={18} color="faint" />}
      suffix={props.value !== '' && clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
