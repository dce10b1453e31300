import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import express, { type ErrorRequestHandler, type Request, type Response } from 'express';
import { z } from 'zod';
import { recordError } from '../../../http/errorHandler.js';
import type { Language } from '../../../localization/translator.js';
import type { Services } from '../../../services.js';
import { languageSchema } from '../../account/accountSchemas.js';
import { newPasswordSchema } from '../authSchemas.js';
import { findUserByResetToken, RESET_PAGE_PATH, resetPassword } from '../passwordReset.js';
import { renderFormPage, renderMessagePage, type ResetForm } from './renderPage.js';

const FONT_WEIGHTS = [400, 600];
const FONT_CACHE_CONTROL = 'public, max-age=2592000';

// A missing or repeated field is treated as empty, and gets the page's own message.
const fieldSchema = z.string().catch('');
const submissionSchema = z.object({
  token: fieldSchema,
  password: fieldSchema,
  confirmation: fieldSchema,
});

/** The HTML page behind the link in the password reset e-mail. A GET keeps the link valid. */
export function createResetPageRouter({ db, clock }: Services) {
  const router = express.Router({ strict: true });

  async function sendForm(request: Request, response: Response, form: Omit<ResetForm, 'email'>) {
    const user = await findUserByResetToken(db, form.token, clock.now());
    if (!user) {
      sendExpiredPage(request, response);
      return;
    }
    const html = renderFormPage(getLanguage(request), { ...form, email: user.email });
    response.status(form.invalidField ? 400 : 200).send(html);
  }

  router.get(RESET_PAGE_PATH, (request, response) =>
    sendForm(request, response, { token: fieldSchema.parse(request.query.token) }),
  );

  router.post(RESET_PAGE_PATH, express.urlencoded(), async (request, response) => {
    const submission = submissionSchema.parse(request.body ?? {});
    const invalidField = findInvalidField(submission);
    if (invalidField) {
      await sendForm(request, response, { token: submission.token, invalidField });
    } else if (await resetPassword(db, submission, clock.now())) {
      response.send(renderMessagePage(getLanguage(request), 'changed'));
    } else {
      sendExpiredPage(request, response);
    }
  });

  for (const weight of FONT_WEIGHTS) {
    const font = readFont(weight);
    router.get(`/auth/fonts/${weight}.woff2`, (_request, response) => {
      response.type('woff2').set('Cache-Control', FONT_CACHE_CONTROL).send(font);
    });
  }

  return router.use(RESET_PAGE_PATH, sendUnavailablePage);
}

function findInvalidField(submission: z.infer<typeof submissionSchema>): ResetForm['invalidField'] {
  if (!newPasswordSchema.safeParse(submission.password).success) {
    return 'password';
  }
  return submission.password === submission.confirmation ? undefined : 'confirmation';
}

/** The link names the user's language, which an expired token could not reveal. */
function getLanguage(request: Request): Language {
  const language = request.query.language ?? request.acceptsLanguages(languageSchema.options);
  return languageSchema.catch('en').parse(language);
}

function sendExpiredPage(request: Request, response: Response): void {
  response.status(410).send(renderMessagePage(getLanguage(request), 'expired'));
}

const sendUnavailablePage: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { status } = recordError(response, error);
  response.status(status).send(renderMessagePage(getLanguage(request), 'unavailable'));
};

function readFont(weight: number): Buffer {
  const specifier = `@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-${weight}-normal.woff2`;
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}
