import { expect } from '@playwright/test';
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_PORT, getDatabaseUrl } from './environment';

const RELEASE_PATHS = ['alembic.ini', 'fairlead', 'migrations'];
const PRODUCTION_PORT = SERVER_PORT + 2;
const SMTP_PORT = SERVER_PORT + 3;
const RECREATE_DATABASE_SCRIPT = `
import asyncio
from dev.database import create_database_if_missing, drop_database, get_database_url
asyncio.run(drop_database(get_database_url()))
asyncio.run(create_database_if_missing(get_database_url()))`;

async function waitUntilListening(port) {
  await expect(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  }).toPass({ timeout: 90_000 });
}

/** `python -m fairlead` in a copy of the server without dev or test code, with a real SMTP server. */
export default class ProductionDeployment {
  serverUrl = `http://127.0.0.1:${PRODUCTION_PORT}`;
  processes = [];
  receivedMail = '';

  constructor(projectDirectory) {
    this.projectDirectory = projectDirectory;
    this.pythonPath = path.join(projectDirectory, 'server/.venv/bin/python');
  }

  buildEnvironment() {
    return {
      ...process.env,
      PYTHONUNBUFFERED: '1',
      PORT: String(PRODUCTION_PORT),
      DATABASE_URL: getDatabaseUrl(PRODUCTION_PORT),
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      UPLOAD_DIRECTORY: 'uploads',
      ADMIN_DIRECTORY: path.join(this.projectDirectory, 'admin/dist'),
      TERMS_URL: 'https://example.com/terms',
      PRIVACY_URL: 'https://example.com/privacy',
      SUPPORT_EMAIL: 'support@example.com',
      MAIL_FROM: 'codes@example.com',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(SMTP_PORT),
      SMTP_SECURITY: 'none',
      BANK_ACCOUNT_NAME: 'Fairlead Client Account',
      BANK_NAME: 'Example Bank',
      BANK_IBAN: 'GB82WEST12345698765432',
      BANK_BIC: 'WESTGB22',
      BANK_ENCRYPTION_KEY: `${randomBytes(32).toString('base64url')}=`,
    };
  }

  runPython(commandArguments, cwd = this.releaseDirectory) {
    return promisify(execFile)(this.pythonPath, commandArguments, { cwd, env: this.environment });
  }

  startPython(commandArguments) {
    const childProcess = spawn(this.pythonPath, commandArguments, {
      cwd: this.releaseDirectory,
      env: this.environment,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.processes.push({ childProcess, exited: once(childProcess, 'exit') });
    childProcess.stdout.resume();
    return childProcess;
  }

  async installRelease() {
    const sourceDirectory = path.join(this.projectDirectory, 'server');
    this.environment = this.buildEnvironment();
    this.releaseDirectory = await mkdtemp(path.join(tmpdir(), 'fairlead-release-'));
    await mkdir(path.join(this.releaseDirectory, 'uploads'));
    for (const name of RELEASE_PATHS) {
      await cp(path.join(sourceDirectory, name), path.join(this.releaseDirectory, name), { recursive: true });
    }
    await this.runPython(['-c', RECREATE_DATABASE_SCRIPT], sourceDirectory);
    await this.runPython(['-m', 'fairlead', 'migrate']);
  }

  async startServers() {
    this.startPython(['-m', 'fairlead', 'serve']);
    // aiosmtpd prints each message that it receives.
    const smtpServer = this.startPython(['-m', 'aiosmtpd', '-nl', `127.0.0.1:${SMTP_PORT}`]);
    smtpServer.stdout.on('data', (chunk) => (this.receivedMail += chunk));
    await Promise.all([PRODUCTION_PORT, SMTP_PORT].map(waitUntilListening));
  }

  async removeRelease() {
    for (const { childProcess, exited } of this.processes) {
      childProcess.kill();
      await exited;
    }
    await rm(this.releaseDirectory, { recursive: true });
  }

  /** Waits for the code sent to `email`, then discards the received mail. */
  async readSignInCode(email) {
    const findCode = () => this.receivedMail.split(`To: ${email}\nSubject: `)[1]?.match(/^\d{6}/)?.[0];
    await expect.poll(findCode).toBeDefined();
    const code = findCode();
    this.receivedMail = '';
    return code;
  }
}
