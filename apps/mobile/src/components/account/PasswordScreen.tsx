import { LIMITS } from '@pathlab/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen, showToast, Text } from '@/components';
import { SaveButton, SaveNotice } from '@/components/data';
import { useAction, useFormStatus, useSession } from '@/services';
import { changeLockPassword } from '@/services/account/lock';
import { endSession } from '@/services/account/sessionLife';
import { PasswordField } from './PasswordField';

export function PasswordScreen(): ReactElement {
  // Passwords never go into a draft, so they are held here and not in the form.
  const [typed, setTyped] = useState({ currentPassword: '', newPassword: '', repeated: '' });
  const change = useAction({
    endpoint: 'changePassword',
    record: useSession().user.id,
    title: 'Password change',
    onSaved() {
      // After a restart the new password is not at hand, and Unlock would still want the old one.
      if (typed.newPassword === '') return void endSession('Sign in with your new password.');
      void changeLockPassword(typed.newPassword);
      showToast('Password changed');
      router.dismissTo('/settings');
    },
  });
  const { errors, frozen, problem } = useFormStatus(change);

  const bind = (field: keyof typeof typed) => ({
    value: typed[field],
    error: errors?.[field],
    readOnly: frozen,
    onChangeText(text: string) {
      setTyped((old) => ({ ...old, [field]: text }));
      if (problem) change.refuse([]);
    },
  });

  const submit = (): void => {
    const { repeated, ...body } = typed;
    if (repeated === body.newPassword) return void change.save({ body });
    const message = 'The two new passwords differ.';
    change.refuse([{ code: 'passwords_differ', message, field: 'repeated' }]);
  };

  return (
    <Screen
      title="Change password"
      compact
      back
      footer={
        <>
          <SaveNotice form={change} />
          <SaveButton form={change} label="Change password" onPress={submit} />
        </>
      }
    >
      <PasswordField {...bind('currentPassword')} label="Current password" />
      <PasswordField
        {...bind('newPassword')}
        label="New password"
        hint={`At least ${LIMITS.minPasswordLength} characters.`}
        autoComplete="new-password"
      />
      <PasswordField
        {...bind('repeated')}
        label="New password again"
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Text color="secondary">This signs you out on every other phone and computer.</Text>
    </Screen>
  );
}
