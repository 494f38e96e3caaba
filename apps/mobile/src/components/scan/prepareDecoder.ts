/** A phone decodes barcodes natively, so there is nothing to load. */
export async function prepareDecoder(): Promise<void> {}
