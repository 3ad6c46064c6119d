import { account } from './en/account';
import { appointments } from './en/appointments';
import { clientImport } from './en/clientImport';
import { clients } from './en/clients';
import { common } from './en/common';
import { dataExport } from './en/dataExport';
import { money } from './en/money';
import { notificationChannels } from './en/notificationChannels';
import { portfolio } from './en/portfolio';
import { sync } from './en/sync';
import { today } from './en/today';

export const englishStrings = {
  account,
  appointments,
  clientImport,
  clients,
  common,
  dataExport,
  money,
  notificationChannels,
  portfolio,
  sync,
  today,
};
