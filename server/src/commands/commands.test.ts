import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember } from '../../test/support/members.js';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase.js';
import { useTestServer } from '../../test/support/testServer.js';
import { deactivateUser } from '../features/account/administration.js';

const server = await useTestServer();

interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

function runScript(name: string, args: string[], env: Record<string, string>, input = '') {
  return new Promise<CommandResult>((resolve) => {
    const nodeArgs = ['--import', 'tsx', `src/commands/${name}.ts`, ...args];
    const child = execFile(process.execPath, nodeArgs, { env }, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin?.end(input);
  });
}

function runAdmin(args: string[], input?: string) {
  return runScript('admin', args, { DATABASE_URL: server.environment.DATABASE_URL }, input);
}

async function createEmptyDatabaseEnvironment() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return { ...server.environment, DATABASE_URL: database.url };
}

describe('admin', () => {
  it('creates an organisation and a user who can sign in with the piped password', async () => {
    const credentials = { email: 'planner@northfield.example', password: 'piped password' };
    const { stdout } = await runAdmin(['create-organisation', '--name', 'Northfield']);

    await runAdmin(
      ['create-user', '--org-id', stdout.trim(), '--email', credentials.email, '--language', 'es'],
      `${credentials.password}\n`,
    );

    expect((await server.api.post('/auth/login', credentials)).body).toMatchObject({
      user: { organisationName: 'Northfield', language: 'es' },
    });
  });

  it('refuses an email that exists in another case', async () => {
    const { orgId, email } = await createMember(server);

    const result = await runAdmin(
      ['create-user', '--org-id', orgId, '--email', email.toUpperCase()],
      'new password',
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `A user with email ${email} already exists\n`,
    });
  });

  it('refuses an unknown organisation', async () => {
    const orgId = randomUUID();

    const result = await runAdmin(
      ['create-user', '--org-id', orgId, '--email', 'a@b.example'],
      'new password',
    );

    expect(result).toMatchObject({ exitCode: 1, stderr: `Organisation ${orgId} does not exist\n` });
  });

  it('deactivates a user', async () => {
    const { api, email } = await createMember(server);

    await runAdmin(['deactivate-user', '--email', email]);

    expect((await api.get('/me')).status).toBe(401);
  });

  it('reactivates a user', async () => {
    const { email, password } = await createMember(server);
    await deactivateUser(server.db, email, server.clock.now());

    await runAdmin(['reactivate-user', '--email', email]);

    expect((await server.api.post('/auth/login', { email, password })).status).toBe(200);
  });
});

describe('migrate', () => {
  it('applies each migration once', async () => {
    const environment = await createEmptyDatabaseEnvironment();

    expect((await runScript('migrate', [], environment)).stdout).toContain('Applied 001_accounts');
    expect((await runScript('migrate', [], environment)).stdout).toBe(
      'The database is up to date\n',
    );
  });
});

describe('serve', () => {
  it('refuses to start without its settings', async () => {
    const { exitCode, stderr } = await runScript('serve', [], {});

    expect(exitCode).toBe(1);
    expect(stderr).toContain('JWT_SECRET');
  });

  it('refuses to start on a database with pending migrations', async () => {
    const { exitCode, stderr } = await runScript(
      'serve',
      [],
      await createEmptyDatabaseEnvironment(),
    );

    expect(exitCode).toBe(1);
    expect(stderr).toContain('npm run migrate');
  });
});
