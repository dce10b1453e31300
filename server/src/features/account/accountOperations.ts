import { defineUserOperation } from '../../http/userOperation.js';
import { userSchema, userUpdateSchema } from './accountSchemas.js';
import { getUser, updateUser } from './users.js';

export const accountOperations = [
  defineUserOperation({
    operationId: 'getCurrentUser',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: userSchema,
    handle: ({ db, user, config }) => getUser(db, user.id, config),
  }),

  defineUserOperation({
    operationId: 'updateCurrentUser',
    method: 'patch',
    path: '/me',
    summary: "Change the signed-in user's units or language",
    body: userUpdateSchema,
    response: userSchema,
    async handle({ db, user, body, config }) {
      await updateUser(db, user.id, body);
      return getUser(db, user.id, config);
    },
  }),
];
