import * as Crypto from "expo-crypto";

import { formatHex } from "../utils/text";

export const crypto = {
  generateUuid: () => Crypto.randomUUID(),
  computeSha256: async (bytes) => formatHex(await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes)),
};
