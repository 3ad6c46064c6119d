import { formulaContentSchema, type Client } from '@foilio/domain/entities/clientBook';
import { findRecord } from '../../src/core/database/readRecords';
import { deleteClient, saveClient } from '../../src/features/clients/clients.repository';
import { saveFormula } from '../../src/features/formulas/formulas.repository';
import { readVisitDraft, type VisitSource } from '../../src/features/visits/visitDraft';
import { deleteVisit, saveVisit } from '../../src/features/visits/visits.repository';
import {
  createDeleteAction,
  createRecordAction,
  pickItem,
  TIME_ZONE,
  type ActionContext,
} from './ActionContext';

/** Several devices can add and remove this tag, unlike the tags that are added once. */
const SHARED_TAG = 'PPD';

/** Saves the client form, which opened with `client` unless one was left open earlier. */
function createClientEdit(getChanges: (context: ActionContext, client: Client) => Partial<Client>) {
  return createRecordAction('client', async (context, pickedClient) => {
    const { session, form, recordAllergyEdit } = context;
    const baseline = form.client ?? pickedClient;
    form.client = null;
    if (!(await findRecord(session.database, 'client', baseline.id))) return;

    const { id, createdAt, updatedAt, ...fields } = {
      ...baseline,
      ...getChanges(context, baseline),
    };
    await session.write(writer => saveClient(writer, fields, baseline));

    const [before, after] = [baseline, fields].map(({ allergyTags, allergyNotes }) =>
      [...allergyTags, ...allergyNotes.split('\n')].filter(text => text && text !== SHARED_TAG),
    );
    recordAllergyEdit({
      clientId: id,
      added: after.filter(text => !before.includes(text)),
      removed: before.filter(text => !after.includes(text)),
    });
  });
}

function submitVisitLog({ session, choice, uniqueText }: ActionContext, source: VisitSource) {
  const changes = pickItem(
    [
      { priceChargedCents: 100 * choice },
      { tipCents: choice },
      { method: 'cash' as const },
      { service: uniqueText },
      { priceChargedCents: 50 * choice, tipCents: 500, productCostCents: choice },
    ],
    choice,
  );
  return session.write(async writer => {
    const draft = await readVisitDraft(writer, source, writer.now);
    if (draft) await saveVisit(writer, draft, { ...draft.fields, ...changes }, TIME_ZONE);
  });
}

export const CLIENT_BOOK_ACTIONS = {
  async createClient({ session, uniqueText, recordAllergyEdit }: ActionContext) {
    const [tag, line] = [`Tag ${uniqueText}`, `Line ${uniqueText}`];
    const { id } = await session.write(writer =>
      writer.create('client', { name: uniqueText, allergyTags: [tag], allergyNotes: line }),
    );
    recordAllergyEdit({ clientId: id, added: [tag, line], removed: [] });
  },
  openClientForm: createRecordAction('client', async ({ form }, client) => (form.client = client)),
  editClient: createClientEdit(({ choice, uniqueText }) =>
    pickItem([{ name: uniqueText }, { notes: uniqueText }], choice),
  ),
  editBirthday: createClientEdit(({ choice }, { birthMonth }) =>
    pickItem(
      [
        { birthDay: 31, birthMonth: 1 },
        { birthDay: 28, birthMonth: 2 },
        { birthDay: birthMonth && 5 },
        { birthDay: null, birthMonth: null },
      ],
      choice,
    ),
  ),
  editAllergyTags: createClientEdit(({ choice, uniqueText }, { allergyTags }) => ({
    allergyTags: pickItem([[...allergyTags, `Tag ${uniqueText}`], allergyTags.slice(1)], choice),
  })),
  toggleSharedTag: createClientEdit((_, { allergyTags }) => ({
    allergyTags: allergyTags.includes(SHARED_TAG)
      ? allergyTags.filter(tag => tag !== SHARED_TAG)
      : [...allergyTags, SHARED_TAG],
  })),
  appendAllergyNotes: createClientEdit(({ uniqueText }, { allergyNotes }) => ({
    allergyNotes: `${allergyNotes}\nLine ${uniqueText}`.trim(),
  })),
  replaceAllergyNotes: createClientEdit(({ choice, uniqueText }) => ({
    allergyNotes: pickItem([`Line ${uniqueText}`, ''], choice),
  })),
  referClient: createRecordAction('client', ({ session, uniqueText }, { id }) =>
    session.write(writer => writer.create('client', { name: uniqueText, referredByClientId: id })),
  ),
  deleteClient: createRecordAction('client', ({ session, choice }, { id }) =>
    session.write(writer => deleteClient(writer, id, { unpublishesPosts: choice % 2 === 0 })),
  ),

  createReminder: createRecordAction('client', ({ session, uniqueText }, { id }) =>
    session.write(writer => writer.create('pinnedReminder', { clientId: id, text: uniqueText })),
  ),
  editReminder: createRecordAction('pinnedReminder', ({ session, uniqueText }, { id }) =>
    session.write(writer => writer.update('pinnedReminder', id, { text: uniqueText })),
  ),
  deleteReminder: createDeleteAction('pinnedReminder'),

  createFormula: createRecordAction('client', ({ session, uniqueText }, { id }) => {
    const content = formulaContentSchema.parse({ title: uniqueText });
    return session.write(writer => saveFormula(writer, { clientId: id, content, baseline: null }));
  }),
  editFormula: createRecordAction('formula', ({ session, choice, uniqueText }, baseline) => {
    const { id, clientId, createdAt, updatedAt, ...fields } = baseline;
    const content = { ...fields, [pickItem(['title', 'toner'], choice)]: uniqueText };
    return session.write(writer => saveFormula(writer, { clientId, content, baseline }));
  }),
  deleteFormula: createDeleteAction('formula'),

  createVisit: createRecordAction('client', (context, { id }) =>
    submitVisitLog(context, { clientId: id }),
  ),
  checkOut: createRecordAction('appointment', (context, { id }) =>
    submitVisitLog(context, { appointmentId: id }),
  ),
  editVisit: createRecordAction('visit', (context, { id }) =>
    submitVisitLog(context, { visitId: id }),
  ),
  deleteVisit: createRecordAction('visit', ({ session }, visit) =>
    session.write(writer => deleteVisit(writer, visit)),
  ),
};
