// A password is never an argument, since other users and the shell's history can read those.
import prompt from '@inquirer/password';
import { newPassword } from '@pathlab/contract';
import { text } from 'node:stream/consumers';
import { checked } from './command';

let pipedLines: string[] | undefined;

const ask = (message: string): Promise<string> => prompt({ message }, { output: process.stderr });

async function nextPipedLine(variable: string): Promise<string> {
  pipedLines ??= (await text(process.stdin)).split(/\r?\n/);
  const line = pipedLines.shift();
  if (line) return line;
  throw new Error(`No password was given. Set ${variable}, or pipe it to standard input.`);
}

export async function readSignInPassword(username: string): Promise<string> {
  if (process.env.PATHLAB_PASSWORD) return process.env.PATHLAB_PASSWORD;
  return process.stdin.isTTY ? ask(`Password of ${username}:`) : nextPipedLine('PATHLAB_PASSWORD');
}

export async function readNewPassword(username: string): Promise<string> {
  const { PATHLAB_NEW_PASSWORD: fromEnvironment } = process.env;
  if (fromEnvironment) return checked(newPassword, fromEnvironment);
  if (!process.stdin.isTTY) {
    return checked(newPassword, await nextPipedLine('PATHLAB_NEW_PASSWORD'));
  }
  const password = checked(newPassword, await ask(`New password for ${username}:`));
  if (password !== (await ask('Once more:'))) throw new Error('The two passwords differ.');
  return password;
}
