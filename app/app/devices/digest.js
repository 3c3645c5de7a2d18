import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** The platform's SHA-256 of a text, in hexadecimal. */
export const platformSha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
