import type { AccountRequest, SignInResponse } from '@foilio/domain/api/account';
import type { RentRate } from '@foilio/domain/entities/money';
import type { Stylist } from '@foilio/domain/entities/stylist';
import type { AxiosInstance } from 'axios';
import { createApiClient } from '../../core/api/apiClient';
import { countRecords } from '../../core/database/readRecords';
import type { DeviceServices } from '../../core/device/DeviceServices';
import { openAccountSession, type AccountSession } from '../../core/session/AccountSession';
import { saveCredentials } from '../account/credentials';
import { saveLogo } from '../logo/saveLogo';
import { createFirstRentRate } from '../rent/rent.repository';

type ProfileValues = AccountRequest &
  Partial<Pick<Stylist, 'bio' | 'location'>> & { logoUri?: string | null };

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

/** Safe to repeat after a failure at any step. */
export async function completeBusinessSetup(
  device: DeviceServices,
  credentials: SignInResponse,
  values: ProfileValues,
  rent: Pick<RentRate, 'amountCents' | 'period'>,
): Promise<void> {
  const { logoUri, ...profile } = values;
  const stylist = await putAccount(
    createApiClient(device.configuration.serverUrl, credentials.token),
    profile,
  );
  const session = await openAccountSession(device, credentials.token, stylist);
  try {
    await saveProfile(session, device, stylist, { ...profile, logoUri: logoUri ?? undefined });
    await session.write(async writer => {
      if (rent.amountCents > 0 && (await countRecords(writer, 'rentRate')) === 0)
        await createFirstRentRate(writer, rent);
    });
  } finally {
    await session.close();
  }
  await saveCredentials(device, { ...credentials, stylist });
}
