/** A phone's camera has its decoder built in. */
export async function prepareDecoder() {}
