import type { Stylist } from '@foilio/domain/entities/stylist';
import type { ServerDependencies } from '../../server/src/dependencies';
import { runAccountTransaction } from '../../server/src/sync/accountTransaction';
import { updateServerRecord } from '../../server/src/sync/serverWrites';
import { saveStoredRecords } from '../../server/src/sync/storedRecords';
import { SalonBuilder } from './SalonBuilder';
import { seedClients } from './seedClients';
import { seedCosts } from './seedCosts';
import { seedPortfolio } from './seedPortfolio';
import { seedRequests } from './seedRequests';
import { seedSchedule, WORKING_WEEKDAYS } from './seedSchedule';
import { seedServices } from './seedServices';

/** Fills an account with half a year of invented work, dated relative to today. */
export async function seedSalon(dependencies: ServerDependencies, stylist: Stylist): Promise<void> {
  const salon = new SalonBuilder(stylist, dependencies.clock.getNowMs());
  const serviceIds = seedServices(salon);
  const clients = seedClients(salon);
  seedSchedule(salon, serviceIds, clients);
  seedCosts(salon);
  const postIds = await seedPortfolio(dependencies, salon, serviceIds, clients);
  seedRequests(salon, serviceIds, postIds, clients);

  await runAccountTransaction(dependencies.pool, stylist.id, async transaction => {
    await saveStoredRecords(transaction, salon.records);
    await updateServerRecord(transaction, 'stylist', stylist.id, {
      bio: 'Lived-in color and curls',
      location: 'Chicago, IL',
      workingHours: WORKING_WEEKDAYS.map(weekday => ({ weekday, start: '09:00', end: '18:00' })),
    });
  });
}
