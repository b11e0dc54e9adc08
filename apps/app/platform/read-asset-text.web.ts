import type { Asset } from 'expo-asset';

/** expo-file-system has no web build. */
export async function readAssetText({ uri }: Asset): Promise<string> {
  return (await fetch(uri)).text();
}
