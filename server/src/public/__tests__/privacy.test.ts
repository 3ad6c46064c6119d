import { randomUUID } from 'node:crypto';
import { VALID_SUBMISSION } from '../../../../test/support/publicAccount';
import { setUpAccount, setUpServer } from '../../../../test/support/serverSetUp';
import { buildApp } from '../../buildApp';

const server = setUpServer();
const account = setUpAccount(server);

const MARKUP = `"'></title></textarea><marquee>`;

async function getBodies(urls: string[]): Promise<string[]> {
  const responses = await Promise.all(urls.map(url => server.app.inject(url)));
  expect(responses.map(response => response.statusCode)).toEqual(urls.map(() => 200));
  return responses.map(response => response.body);
}

function listPageUrls(postId: string, serviceId: string): string[] {
  const query = `postId=${postId}&serviceId=${serviceId}`;
  return ['', '/posts', `/posts/${postId}`, `/services?${query}`, `/book?${query}`].map(
    path => account.pageUrl + path,
  );
}

it('puts no private field in any public response', async () => {
  const marker = 'PRIVATE-MARKER';
  const serviceId = await account.createSchedule();
  await account.updateStylist({ smsTemplate: marker });
  const client = { name: marker, notes: marker, allergyNotes: marker, allergyTags: [marker] };
  const contact = { phone: '+17735550199', email: 'private@client.test' };
  const clientId = await account.createRecord('client', { ...client, ...contact });
  await account.createRecord('pinnedReminder', { clientId, text: marker });
  await account.createRecord('formula', { clientId, title: marker, toner: marker, notes: marker });
  await account.createRecord('timeOff', {
    title: marker,
    start: '2027-04-22T05:00:00Z',
    end: '2027-04-23T05:00:00Z',
  });
  const privateServiceId = await account.createRecord('service', {
    name: marker,
    durationMin: 30,
    isPublic: false,
  });
  const privatePost = await account.createPost({
    caption: marker,
    tags: [marker],
    isPublic: false,
  });
  const afterPhotoId = randomUUID();
  const post = await account.createPost({ clientId, afterPhotoId, serviceId: privateServiceId });
  const otherRequest = await account.createRequest({
    name: marker,
    service: marker,
    message: marker,
  });
  const { id, statusUrl } = await account.createRequest({ postId: post.id });
  await account.createAppointment({
    clientId,
    bookingRequestId: id,
    service: marker,
    serviceId: privateServiceId,
    note: marker,
  });

  const bodies = await getBodies([
    ...listPageUrls(post.id, serviceId),
    `/public/${account.handle}`,
    statusUrl,
    `${statusUrl}/appointment.ics`,
  ]);

  const privateValues = [
    marker,
    account.email,
    contact.phone,
    contact.email,
    clientId,
    afterPhotoId,
    privateServiceId,
    privatePost.id,
    otherRequest.id,
  ];
  expect(privateValues.filter(value => bodies.join('').includes(value))).toEqual([]);
});

describe('markup in text', () => {
  function expectEscapedMarkup(body: string) {
    expect(body).toContain('&#60;marquee&#62;');
    expect(body).not.toContain('<marquee');
  }

  it('stays text on every page', async () => {
    const serviceId = await account.createSchedule();
    await account.updateStylist({ businessName: MARKUP, bio: MARKUP, location: MARKUP });
    await account.updateRecord('service', serviceId, { name: MARKUP });
    const beforeUrl = await account.uploadPhoto();
    const post = await account.createPost({
      caption: MARKUP,
      tags: [MARKUP],
      serviceId,
      beforeUrl,
    });
    const { statusUrl } = await account.createRequest({ service: MARKUP });

    (await getBodies([...listPageUrls(post.id, serviceId), statusUrl])).forEach(
      expectEscapedMarkup,
    );
  });

  it('stays text in a form that is shown again', async () => {
    const fields = {
      name: MARKUP,
      phone: MARKUP,
      service: MARKUP,
      preferredStart: MARKUP,
      message: MARKUP,
    };
    const { body } = await server.app.inject({
      method: 'POST',
      url: `/public/${account.handle}/requests`,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(fields).toString(),
    });
    expectEscapedMarkup(body);
  });

  it('stays text in the email and its headers', async () => {
    const instance = buildApp(server.dependencies);
    await instance.inject({
      method: 'POST',
      url: `/public/${account.handle}/requests`,
      body: {
        ...VALID_SUBMISSION,
        name: 'Lily\r\nBcc: copy@foilio.test',
        service: MARKUP,
        message: MARKUP,
      },
    });
    await instance.close();

    const email = server.inbox.emails.find(({ to }) => to === account.email);
    expect(email.subject).toBe('New booking request from Lily Bcc: copy@foilio.test');
    expectEscapedMarkup(email.html);
  });
});
