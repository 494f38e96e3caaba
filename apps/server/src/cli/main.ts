#!/usr/bin/env node
import { buildProgram } from './program';

try {
  await buildProgram().parseAsync();
} catch (error) {
  console.error(`pathlab: ${(error as Error).message}`);
  process.exitCode = 1;
}
