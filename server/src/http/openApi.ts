import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@foilio/domain/api/errors';
import { stylistSchema } from '@foilio/domain/entities/stylist';
import { syncResponseSchema } from '@foilio/domain/sync/protocol';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from './App';

const instantSchema = z.iso.datetime();
const planSchema = z.object({ plan: stylistSchema.shape.plan, proUntil: instantSchema.nullable() });
const stylistRecordSchema = stylistSchema.extend({
  ...planSchema.shape,
  id: z.guid(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
const signInSchema = z.object({
  token: z.string(),
  email: z.string().nullable(),
  stylist: stylistRecordSchema.nullable(),
});
const NO_CONTENT = { 204: z.undefined().describe('No content') };

/**
 * What the routes' request schemas leave out. These schemas are not attached to the routes, where
 * they would cost a second validation of every response.
 */
const DOCUMENTATION_BY_ROUTE: Record<string, FastifySchema> = {
  'POST /auth/code': { summary: 'Email a sign-in code', response: NO_CONTENT },
  'POST /auth/verify': { summary: 'Sign in with a code', response: { 200: signInSchema } },
  'POST /auth/social': { summary: 'Sign in with Apple or Google', response: { 200: signInSchema } },
  'DELETE /auth/session': { summary: 'Sign out', response: NO_CONTENT },
  'PUT /account': {
    summary: 'Create the stylist or change the handle',
    response: { 200: z.object({ stylist: stylistRecordSchema }) },
  },
  'DELETE /account': { summary: 'Delete the account', response: NO_CONTENT },
  'POST /sync': { summary: 'Push ops and pull records', response: { 200: syncResponseSchema } },
  'POST /billing/verify': { summary: 'Verify a store purchase', response: { 200: planSchema } },
  'POST /media': {
    summary: 'Upload a photo',
    consumes: ['multipart/form-data'],
    body: z.object({ file: z.file() }),
    response: { 200: z.object({ url: z.url() }) },
  },
};

/** Must be registered before the routes that it describes. */
export function registerOpenApi(app: App): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Foilio API', version: '1.0.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const documentation = DOCUMENTATION_BY_ROUTE[`${input.route.method} ${input.url}`];
      const schema = { response: { 200: z.unknown() }, ...input.schema, ...documentation };
      const response = { ...(schema.response as object), default: errorResponseSchema };
      return jsonSchemaTransform({ ...input, schema: { ...schema, response } });
    },
  });
  app.get('/openapi.json', async () => app.swagger());
}
