import { createAppStoreClient } from '../billing/appStoreClient';
import { createGooglePlayClient } from '../billing/googlePlayClient';
import type { StoreClients } from '../billing/storeClient';
import { createPool } from '../database/pool';
import type { Clock, ServerDependencies } from '../dependencies';
import { createAppleIdentityClient } from '../identity/appleIdentityClient';
import { createGoogleIdentityClient } from '../identity/googleIdentityClient';
import type { IdentityClients } from '../identity/identityClient';
import { createSmtpMailer } from '../mail/mailer';
import { createDiskMediaStore } from '../media/diskMediaStore';
import type { MediaStore } from '../media/mediaStore';
import { createS3Client, createS3MediaStore } from '../media/s3MediaStore';
import type { Config } from './parseConfig';

const clock: Clock = { getNowMs: Date.now };

function createMediaStore({ core, s3 }: Config): MediaStore {
  if (!s3) return createDiskMediaStore(core.MEDIA_DIRECTORY);
  const client = createS3Client({
    endpoint: s3.S3_ENDPOINT,
    region: core.S3_REGION,
    accessKeyId: s3.S3_ACCESS_KEY_ID,
    secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
  });
  return createS3MediaStore(client, s3.S3_BUCKET);
}

function createIdentityClients({ core, appleSignIn }: Config): IdentityClients {
  const appleConfig = appleSignIn && {
    bundleId: core.APP_ID,
    teamId: appleSignIn.APPLE_TEAM_ID,
    keyId: appleSignIn.APPLE_SIGN_IN_KEY_ID,
    privateKey: appleSignIn.APPLE_SIGN_IN_KEY_FILE,
  };
  return {
    apple: appleConfig && createAppleIdentityClient(appleConfig, clock),
    google: core.GOOGLE_CLIENT_IDS && createGoogleIdentityClient(core.GOOGLE_CLIENT_IDS, clock),
  };
}

function createStoreClients({ core, appStore }: Config): StoreClients {
  const appleConfig = appStore && {
    bundleId: core.APP_ID,
    issuerId: appStore.APP_STORE_ISSUER_ID,
    keyId: appStore.APP_STORE_KEY_ID,
    privateKey: appStore.APP_STORE_KEY_FILE,
  };
  const googleConfig = core.GOOGLE_PLAY_KEY_FILE && {
    packageName: core.APP_ID,
    ...core.GOOGLE_PLAY_KEY_FILE,
  };
  return {
    apple: appleConfig && createAppStoreClient(appleConfig, clock),
    google: googleConfig && createGooglePlayClient(googleConfig, clock),
  };
}

export function createDependencies(config: Config): ServerDependencies {
  return {
    pool: createPool(config.core.DATABASE_URL),
    mediaStore: createMediaStore(config),
    mailer: createSmtpMailer(config.core.SMTP_URL, config.core.MAIL_FROM),
    identityClients: createIdentityClients(config),
    storeClients: createStoreClients(config),
    clock,
    publicUrl: config.core.PUBLIC_URL,
  };
}
