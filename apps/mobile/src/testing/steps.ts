import { FAKE_PASSWORD } from '@pathlab/fake';
import { fireEvent, screen } from './app';

export const press = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function submitSignIn(orgCode, username, password = FAKE_PASSWORD) {
  await type('Org code', orgCode);
  await type('Username', username);
  await type('Password', password);
  await press('Sign in');
}
