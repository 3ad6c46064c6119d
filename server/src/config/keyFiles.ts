import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** The issue message omits the parser's error, which could quote the key. */
function createKeyFileSchema<Key>(description: string, parseContent: (content: string) => Key) {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath, 'utf8'));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key_id: z.string(),
  private_key: z.string(),
});

export const appleKeyFileSchema = createKeyFileSchema('.p8 private key', createPrivateKey);

export const googleKeyFileSchema = createKeyFileSchema('service account JSON key', content => {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(content));
  return {
    serviceAccountEmail: serviceAccount.client_email,
    keyId: serviceAccount.private_key_id,
    privateKey: createPrivateKey(serviceAccount.private_key),
  };
});
