/** A browser reads PDFs from memory, so it leaves no file to wipe. */
export const wipePlainCopies = (): void => undefined;
