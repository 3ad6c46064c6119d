import { getDateParts } from '@foilio/domain/time/localDate';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import type { DeviceContact } from '../../core/device/importSources.types';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useToday } from '../../core/session/useNow';
import { useSession } from '../../core/session/useSession';
import { useStylist } from '../../core/session/useStylist';
import { previewImport, saveImport } from './clientImport.repository';
import type { ClientTable, ImportRows } from './clientImport.types';
import { convertDeviceContact, createContactTable } from './formats/contactTable';
import { inferDateOrder, type AmbiguousDate } from './inferDateOrder';
import { readClientRows } from './readClientRows';
import { readImportFile } from './readImportFile';
import type { DateOrder } from './values/parseBirthday';

export type ImportStep =
  | { name: 'source'; isContactsAccessDenied?: boolean }
  | { name: 'contacts'; contacts: DeviceContact[]; selectedIds: ReadonlySet<string> }
  | { name: 'columns'; tables: ClientTable[]; table: ClientTable }
  | { name: 'dateOrder'; table: ClientTable; ambiguousDate: AmbiguousDate }
  | { name: 'preview' | 'report'; source: ClientTable['source']; rows: ImportRows };

const FIRST_STEP: ImportStep = { name: 'source' };

/** The import as a stack of steps. Each step holds its own input, so going back keeps it. */
export function useClientImport() {
  const device = useDevice();
  const { database } = useSession();
  const { country } = useStylist();
  const currentYear = getDateParts(useToday()).year;
  const [steps, setSteps] = useState([FIRST_STEP]);
  const [progress, setProgress] = useState<number | null>(null);

  /** Runs a function that resolves to the next step, or to null when the stylist cancels. */
  const reading = useMutation({
    mutationFn: (readNextStep: () => Promise<ImportStep | null>) => readNextStep(),
    meta: { handlesError: true },
    onMutate: () => setProgress(null),
    onSuccess(nextStep) {
      if (nextStep?.name === 'source') setSteps([nextStep]);
      else if (nextStep) setSteps(previousSteps => [...previousSteps, nextStep]);
    },
    onError: () => setSteps([FIRST_STEP]),
  });
  const saving = useWriteMutation((writer, rows: ImportRows) =>
    saveImport(writer, rows, setProgress),
  );

  async function readContacts(): Promise<ImportStep> {
    const result = await device.contacts.listContacts();
    return result.status === 'denied'
      ? { name: 'source', isContactsAccessDenied: true }
      : { name: 'contacts', contacts: result.contacts, selectedIds: new Set() };
  }

  async function readTable(table: ClientTable, chosenOrder?: DateOrder): Promise<ImportStep> {
    const dateOrder = chosenOrder ?? (await inferDateOrder(table));
    if (typeof dateOrder !== 'string') {
      return { name: 'dateOrder', table, ambiguousDate: dateOrder };
    }
    const rows = await readClientRows(table, { country, currentYear, dateOrder }, setProgress);
    return { name: 'preview', source: table.source, rows: await previewImport(database, rows) };
  }

  async function readFile(): Promise<ImportStep | null> {
    const file = await device.documentPicker.pickDocument();
    if (!file) return null;
    const readBytes = () => device.files.readBytes(file.uri);
    const tables = await readImportFile({ ...file, readBytes });
    const [table] = tables;
    return table.source === 'spreadsheet' ? { name: 'columns', tables, table } : readTable(table);
  }

  function save(source: ClientTable['source'], rows: ImportRows): void {
    setProgress(0);
    saving.mutate(rows, {
      onSuccess: report => setSteps([{ name: 'report', source, rows: report }]),
    });
  }

  return {
    step: steps.at(-1) ?? FIRST_STEP,
    hasPreviousStep: steps.length > 1,
    isReading: reading.isPending,
    isSaving: saving.isPending,
    progress,
    readError: reading.error,
    openContacts: () => reading.mutate(readContacts),
    openFile: () => reading.mutate(readFile),
    previewContacts: (contacts: DeviceContact[]) =>
      reading.mutate(() => readTable(createContactTable(contacts.map(convertDeviceContact)))),
    previewTable: (table: ClientTable, dateOrder?: DateOrder) =>
      reading.mutate(() => readTable(table, dateOrder)),
    save,
    replaceStep: (step: ImportStep) =>
      setSteps(previousSteps => [...previousSteps.slice(0, -1), step]),
    goToPreviousStep: () => setSteps(previousSteps => previousSteps.slice(0, -1)),
    restart: () => setSteps([FIRST_STEP]),
  };
}
