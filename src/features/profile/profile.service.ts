import type { AccountRequest, SignInResponse } from '@foilio/domain/api/account';
import type { RentRate } from '@foilio/domain/entities/money';
import type { Stylist } from '@foilio/domain/entities/stylist';
import type { AxiosInstance } from 'axios';
import { createApiClient } from '../../core/api/apiClient';
import { listRecords } from '../../core/database/readRecords';
import type { DeviceServices } from '../../core/device/DeviceServices';
import { openAccountSession, type AccountSession } from '../../core/session/AccountSession';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { saveCredentials } from '../account/credentials';
import { saveLogo } from '../logo/saveLogo';
import { createFirstRentRate } from '../rent/rent.repository';

type ProfileValues = AccountRequest &
  Partial<Pick<Stylist, 'bio' | 'location'>> & { logoUri?: string | null };
type SetupRent = Pick<RentRate, 'amountCents' | 'period'>;

async function putAccount(api: AxiosInstance, profile: AccountRequest): Promise<Stylist> {
  const { data } = await api.put<{ stylist: Stylist }>('/account', profile);
  return data.stylist;
}

/** A changed handle needs the server. Everything else works offline. */
export async function saveProfile(
  session: AccountSession,
  device: DeviceServices,
  baseline: Stylist,
  values: ProfileValues,
): Promise<void> {
  const { handle, logoUri, ...syncedFields } = values;
  if (handle !== baseline.handle) await putAccount(session.api, { ...syncedFields, handle });
  await session.write(writer => writer.update('stylist', baseline.id, syncedFields, baseline));
  if (logoUri !== undefined) await saveLogo(session, device, logoUri);
}

/** An earlier attempt at Business Setup can have stored a rate already. */
async function saveSetupRent(writer: RecordWriter, rent: SetupRent): Promise<void> {
  const [earlierRate] = await listRecords(writer, 'rentRate');
  if (earlierRate) await writer.update('rentRate', earlierRate.id, rent);
  else await createFirstRentRate(writer, rent);
}

/** `saveLogo` moves its file, and the form still needs `logoUri` if a later step fails. */
async function copyLogo({ files }: DeviceServices, logoUri: string): Promise<string> {
  async function* readChunks(): AsyncGenerator<Uint8Array> {
    yield await files.readBytes(logoUri);
  }
  return files.writeCacheFile('logo.jpg', readChunks());
}

/** Safe to repeat after a failure at any step, also with other values. */
export async function completeBusinessSetup(
  device: DeviceServices,
  credentials: SignInResponse,
  { logoUri, rent, ...profile }: AccountRequest & { logoUri?: string | null; rent: SetupRent },
): Promise<void> {
  const api = createApiClient(device.configuration.serverUrl, credentials.token);
  const stylist = await putAccount(api, profile);
  const session = await openAccountSession(device, credentials.token, stylist);
  try {
    // A repeated PUT /account changes only the handle, so the other fields go through sync.
    const { handle, ...syncedFields } = profile;
    await session.write(async writer => {
      await writer.update('stylist', stylist.id, syncedFields);
      await saveSetupRent(writer, rent);
    });
    await saveLogo(session, device, logoUri ? await copyLogo(device, logoUri) : null);
  } finally {
    await session.close();
  }
  await saveCredentials(device, { ...credentials, stylist });
}
