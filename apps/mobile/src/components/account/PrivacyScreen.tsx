import type { ReactElement } from 'react';
import { Column, Screen, Text } from '@/components';

/** The short form of PRIVACY.md. */
const POINTS = {
  'No advertising or tracking':
    "PathLab has no advertising, analytics or crash reporting. It talks only to your lab's server, over an encrypted connection.",
  "On your lab's server":
    'Patients, bills, payments, results and a record of who changed what. Your lab controls these, and its administrator decides who sees them.',
  'On this phone':
    'Your sign-in, the screens and PDFs you have opened, and unsaved input. They are encrypted, and Sign out erases them. A PDF is unencrypted only to be shown, printed or shared; a copy that you save or send is yours to look after.',
  Camera:
    "It only reads barcodes, and no picture is kept or sent. On Android the reader is Google's ML Kit, whose usage reporting is removed from this app. That removal has not been checked on a phone.",
  'Fingerprint and face': 'The phone checks them, and tells PathLab only whether they matched.',
  'In a browser':
    'A browser has no secure store, so anyone who can use it can reach what PathLab keeps there. Sign out on a shared computer.',
  'Not a diagnosis':
    'Flags only compare a value with the range that your lab has set. Qualified staff verify every result.',
};

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" back>
      <Column gap="xl">
        {Object.entries(POINTS).map(([heading, text]) => (
          <Column key={heading} gap="xs">
            <Text role="heading" aria-level={2} variant="rowTitle" weight="semibold">
              {heading}
            </Text>
            <Text color="secondary">{text}</Text>
          </Column>
        ))}
      </Column>
    </Screen>
  );
}
