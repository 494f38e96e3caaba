import { useState, type ReactElement } from 'react';
import { Field, IconButton, type FieldProps } from '@/components';

export function PasswordField(props: FieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      autoCapitalize="none"
      autoComplete="current-password"
      {...props}
      secureTextEntry={!shown}
      suffix={
        <IconButton
          variant="quiet"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
