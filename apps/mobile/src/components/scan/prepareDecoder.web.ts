/** Points the browser's decoder at our own copy of its WebAssembly; its default is a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}

// The decoder is kept for as long as it is given the same overrides.
const overrides = {
  locateFile: (file: string): string => `${process.env.EXPO_BASE_URL ?? ''}/vendor/${file}`,
};
