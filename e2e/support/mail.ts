import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from './fixtures';

const MAIL_TIMEOUT_MS = 15_000;

function findNewestMessage(recipient: string): string | undefined {
  const directory = join(process.env.MAIL_DIRECTORY!, 'new');
  return readdirSync(directory)
    .map((name) => join(directory, name))
    .sort((first, second) => statSync(second).mtimeMs - statSync(first).mtimeMs)
    .map((path) => readFileSync(path, 'utf8'))
    .find((message) => message.includes(`X-RcptTo: ${recipient}`));
}

/** Waits until the SMTP server has mail for `recipient`, and returns its code and link. */
export async function receiveMail(recipient: string) {
  await expect.poll(() => findNewestMessage(recipient), { timeout: MAIL_TIMEOUT_MS }).toBeDefined();
  const message = findNewestMessage(recipient)!;
  return {
    code: /^\w{4}(-\w{4})+$/m.exec(message)![0],
    link: /http\S+invitation=[\w-]+/.exec(message)?.[0] ?? '',
  };
}
