import { formatRecent } from '@pathlab/domain';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Card, KeyValue, MenuRow, Screen, SectionLabel, SwitchRow } from '@/components';
import { BranchPicker } from '@/components/data';
import { serverInstant, useBranchLabel, useSession, useToday } from '@/services';
import { biometrics } from '@/services/account/biometrics';
import { setBiometrics } from '@/services/account/lock';
import { LOCK_AFTER_MINUTES } from '@/services/account/lockRules';
import { refreshProfile } from '@/services/api';
import { serverAddress } from '@/services/serverAddress';
import { useConnection } from '@/stores/connection';
import { useLock } from '@/stores/lock';
import { SignOutRow } from './SignOutRow';

function BiometricSwitch(): ReactElement {
  const on = useLock((lock) => lock.biometrics);
  const [available, setAvailable] = useState(false);
  useEffect(() => void biometrics.available().then(setAvailable), []);
  const how = available
    ? 'Any finger or face on this phone can unlock it.'
    : 'No fingerprint or face is set up on this device.';
  return (
    <SwitchRow
      label="Biometric unlock"
      hint={`The app locks after ${LOCK_AFTER_MINUTES} minutes away. ${how}`}
      value={on}
      disabled={!available && !on}
      onChange={setBiometrics}
    />
  );
}

function LastSync(): ReactElement {
  const { online, lastSyncAt } = useConnection();
  const today = useToday();
  const time = lastSyncAt === null ? 'Never' : formatRecent(serverInstant(lastSyncAt), today);
  return <KeyValue label="Last sync" value={online ? time : `${time} · Offline`} />;
}

export function SettingsScreen(): ReactElement {
  const { user, org } = useSession();
  return (
    <Screen title="Settings" subtitle={useBranchLabel()} back onRefresh={refreshProfile}>
      <BranchPicker />
      <SectionLabel>Security</SectionLabel>
      <Card rows>
        <BiometricSwitch />
      </Card>
      <MenuRow
        icon="key-outline"
        title="Change password"
        subtitle={`Signed in as ${user.username}`}
        onPress={() => router.push('/settings/password')}
      />
      <MenuRow
        icon="shield-checkmark-outline"
        title="Privacy"
        subtitle="What is stored, and where"
        onPress={() => router.push('/privacy')}
      />
      <SectionLabel>About</SectionLabel>
      <Card>
        <LastSync />
        <KeyValue label="Lab" value={`${org.name} (${org.code})`} />
        <KeyValue label="Server" value={serverAddress()} />
        <KeyValue label="Version" value={Constants.expoConfig?.version ?? ''} />
      </Card>
      <SignOutRow />
    </Screen>
  );
}
