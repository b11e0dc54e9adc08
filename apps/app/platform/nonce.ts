import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The identity provider receives `nonceHash`, and the server receives `nonce`. */
export async function createNonce(): Promise<{ nonce: string; nonceHash: string }> {
  const nonce = randomUUID();
  return { nonce, nonceHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
